import { FieldValue, getFirestore } from "firebase-admin/firestore";

/** Returns a PushGateway that records each send in the emulator's `devPushes` collection. */
export function createRecordingPushGateway() {
  return {
    async send(tokens, payload) {
      const push = { tokens, payload, createdAt: FieldValue.serverTimestamp() };
      await getFirestore().collection("devPushes").add(push);
      return { invalidTokens: [] };
    },
  };
}
