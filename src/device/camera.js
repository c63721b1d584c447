import { Camera } from "expo-camera";

const toPermission = ({ status, canAskAgain }) => ({ status, canAskAgain });

export async function getPermission() {
  return toPermission(await Camera.getCameraPermissionsAsync());
}

export async function requestPermission() {
  return toPermission(await Camera.requestCameraPermissionsAsync());
}
