import { resetNativeStorage } from "./nativeStorageMocks.js";
import { Buffer } from "node:buffer";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { createSecureStorage } from "../../src/device/secureStorage.js";

const KEY = "firebase:authUser:api-key:[DEFAULT]";
const LONG_VALUE = `x${"💖李".repeat(1200)}`;

const storage = createSecureStorage();
let keychain;
beforeEach(async () => {
  keychain = await resetNativeStorage();
  await storage.setItem(KEY, LONG_VALUE);
});

test("reads a long value back", async () => {
  expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
});

test("uses only keys that SecureStore accepts", () => {
  expect([...keychain.keys()].join("")).toMatch(/^[\w.-]+$/);
});

test("writes no chunk over 2048 bytes", () => {
  const sizes = [...keychain.values()].map((chunk) => Buffer.byteLength(chunk));

  expect(Math.max(...sizes)).toBeLessThanOrEqual(2048);
});

test("splits no surrogate pair", () => {
  expect([...keychain.values()].every((chunk) => chunk.isWellFormed())).toBe(true);
});

test("makes the value readable while the phone is locked", () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("an interrupted write leaves the previous value", async () => {
  SecureStore.setItemAsync
    .mockImplementationOnce(async (key, value) => keychain.set(key, value))
    .mockRejectedValueOnce(new Error("Interrupted"));

  await expect(storage.setItem(KEY, "y".repeat(2000))).rejects.toThrow("Interrupted");

  expect(await createSecureStorage().getItem(KEY)).toBe(LONG_VALUE);
});

test("a shorter value leaves no chunk of the previous one", async () => {
  await storage.setItem(KEY, "short");

  expect([...keychain.values()]).toEqual(["short"]);
});

test("of two concurrent writes, the second takes precedence", async () => {
  await Promise.all([storage.setItem(KEY, "y".repeat(2000)), storage.setItem(KEY, "second")]);

  expect(await storage.getItem(KEY)).toBe("second");
});

test("removeItem deletes every chunk", async () => {
  await storage.removeItem(KEY);

  expect(keychain.size).toBe(0);
});

test("a reinstall discards the session that the keychain kept", async () => {
  await AsyncStorage.clear();

  expect(await storage.getItem(KEY)).toBeNull();
  expect(keychain.size).toBe(0);
});

test("a lost chunk gives no value instead of a truncated one", async () => {
  keychain.delete([...keychain.keys()].at(-1));

  expect(await storage.getItem(KEY)).toBeNull();
});

test("a failed read does not erase the session", async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Locked"));

  await expect(storage.getItem(KEY)).rejects.toThrow("Locked");

  expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
});
