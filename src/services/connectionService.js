import { callFunction, updateDocument } from "./requests.js";
import { subscribeToMatches } from "./snapshots.js";

export function subscribeToConnections(firebase, uid, onChange, onError) {
  return subscribeToMatches(firebase, "connections", { ownerId: uid }, onChange, onError);
}

/** A null `nickname` restores the member's own display name. */
export function renameConnection(firebase, connectionId, nickname) {
  return updateDocument(firebase, `connections/${connectionId}`, { nickname });
}

export function removeConnection(firebase, memberId) {
  return callFunction(firebase, "removeConnection", { memberId });
}
