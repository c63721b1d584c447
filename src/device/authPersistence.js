import { getReactNativePersistence } from "firebase/auth";
import { createSecureStorage } from "./secureStorage.js";

/** Returns the `authPersistence` of `createFirebaseClients` on a phone. */
export function createAuthPersistence() {
  return getReactNativePersistence(createSecureStorage());
}
