/** Mocks AsyncStorage and expo-secure-store. Import it before any module that uses them. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

/** Empties both stores and returns the Map behind SecureStore. */
export async function resetNativeStorage() {
  const keychain = new Map();
  SecureStore.getItemAsync.mockReset().mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.setItemAsync
    .mockReset()
    .mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.deleteItemAsync.mockReset().mockImplementation(async (key) => keychain.delete(key));
  await AsyncStorage.clear();
  return keychain;
}
