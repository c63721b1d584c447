import { callFunction } from "./requests.js";
import { subscribeToMatches } from "./snapshots.js";

export function subscribeToOpenInvites(firebase, uid, onChange, onError) {
  const fieldValues = { inviterId: uid, status: "open" };
  return subscribeToMatches(firebase, "invites", fieldValues, onChange, onError);
}

export function getInviteCode(firebase) {
  return callFunction(firebase, "getInviteCode");
}

export function regenerateInviteCode(firebase) {
  return callFunction(firebase, "regenerateInviteCode");
}

/** Creates a single-use invite: a phone invite if `phoneE164` is given, otherwise a link invite. */
export function createInvite(firebase, phoneE164) {
  const input = phoneE164 ? { channel: "phone", phoneE164 } : { channel: "link" };
  return callFunction(firebase, "createInvite", input);
}

export function previewInvite(firebase, code) {
  return callFunction(firebase, "previewInvite", { code });
}

export function acceptInvite(firebase, { code, shouldShareLocation }) {
  return callFunction(firebase, "acceptInvite", { code, shouldShareLocation });
}

export function declineInvite(firebase, code) {
  return callFunction(firebase, "declineInvite", { code });
}

export function cancelInvite(firebase, code) {
  return callFunction(firebase, "cancelInvite", { code });
}
