import { Camera } from "expo-camera";
import { toPermission } from "./permissions.js";

export async function getPermission() {
  return toPermission(await Camera.getCameraPermissionsAsync());
}

export async function requestPermission() {
  return toPermission(await Camera.requestCameraPermissionsAsync());
}
