import { disableNetwork, enableNetwork } from "firebase/firestore";

/** React Native gives Firestore no connectivity events, so its reconnect backoff can reach 60 s. */
export async function reconnectFirestore(firebase) {
  await disableNetwork(firebase.firestore);
  await enableNetwork(firebase.firestore);
}
