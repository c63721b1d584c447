/**
 * AsyncStorage's interface over expo-secure-store, for Firebase Auth's session.
 *
 * A value is split into chunks, because some iOS versions reject over 2048 bytes. The chunks go to
 * one of two slots, and a marker `<slot>:<chunkCount>` names the complete one. It is written last,
 * so an interrupted write leaves the previous value. It lives in AsyncStorage, which unlike the
 * keychain is erased with the app, so a reinstalled app starts signed out.
 */
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { createSerialQueue } from "../utils/serialQueue.js";

// The default, WHEN_UNLOCKED, is unreadable for a background task on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// 500 code points are at most 2000 bytes of UTF-8.
const CHUNK_PATTERN = /[^]{1,500}/gu;

const getMarkerKey = (key) => `secureStorage:${key}`;
const getOtherSlot = (slot) => (slot === "a" ? "b" : "a");

/** SecureStore keys allow only letters, digits, ".", "-" and "_". */
function getChunkKey(key, slot, index) {
  const encodedKey = key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${encodedKey}.${slot}.${index}`;
}

async function readMarker(key) {
  const match = /^([ab]):(\d+)$/.exec((await AsyncStorage.getItem(getMarkerKey(key))) ?? "");
  return match && { slot: match[1], chunkCount: Number(match[2]) };
}

async function readChunks(key, slot) {
  const chunks = [];
  while (true) {
    const chunk = await SecureStore.getItemAsync(getChunkKey(key, slot, chunks.length), OPTIONS);
    if (chunk === null) return chunks;
    chunks.push(chunk);
  }
}

/** Deletes from the end, so that `readChunks` still finds what an interruption leaves. */
async function clearSlot(key, slot) {
  const chunks = await readChunks(key, slot);
  for (let index = chunks.length - 1; index >= 0; index -= 1) {
    await SecureStore.deleteItemAsync(getChunkKey(key, slot, index), OPTIONS);
  }
}

async function removeItem(key) {
  await AsyncStorage.removeItem(getMarkerKey(key));
  await clearSlot(key, "a");
  await clearSlot(key, "b");
}

async function getItem(key) {
  const marker = await readMarker(key);
  if (!marker) {
    await removeItem(key);
    return null;
  }
  const chunks = await readChunks(key, marker.slot);
  return chunks.length === marker.chunkCount ? chunks.join("") : null;
}

async function setItem(key, value) {
  const slot = getOtherSlot((await readMarker(key))?.slot);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  await clearSlot(key, slot);
  for (const [index, chunk] of chunks.entries()) {
    await SecureStore.setItemAsync(getChunkKey(key, slot, index), chunk, OPTIONS);
  }
  await AsyncStorage.setItem(getMarkerKey(key), `${slot}:${chunks.length}`);
  await clearSlot(key, getOtherSlot(slot));
}

export function createSecureStorage() {
  const { enqueueTask } = createSerialQueue();
  return {
    getItem: (key) => enqueueTask(() => getItem(key)),
    setItem: (key, value) => enqueueTask(() => setItem(key, value)),
    removeItem: (key) => enqueueTask(() => removeItem(key)),
  };
}
