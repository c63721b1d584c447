import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFirestore as getLiteFirestore } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";

/**
 * Returns the `firebase` argument of every service function.
 * `firestore` serves listeners. `liteFirestore` serves writes and one-time reads, because it
 * rejects while offline, whereas the full SDK queues each write and replays it later.
 */
export function createFirebaseClients({ options, authPersistence, appName }) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}
