import { randomInt } from "node:crypto";
import { encodeRecord, queryReferences } from "../database/records.js";
import { buildQuery, getReference } from "../database/references.js";
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from "../domain/inviteCode.js";
import { INVITE_LIFETIME_MS } from "../domain/limits.js";
import { DAY_MS } from "../domain/time.js";

/** An Invite outlives its expiry, so that a late invitee reads "expired" and not "not found". */
const INVITE_RETENTION_MS = 30 * DAY_MS;

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join("");
}

export function isSingleUse(invite) {
  return invite.channel !== "code";
}

export function isInviteOpen(invite) {
  return invite?.status === "open" && Date.now() < invite.expiresAtMs;
}

/** Writes a new open Invite and returns `{ code, expiresAtMs }`. */
export function addInvite(transaction, { inviterId, channel, phoneE164 = null }) {
  const code = generateInviteCode();
  const createdAtMs = Date.now();
  const expiresAtMs = createdAtMs + INVITE_LIFETIME_MS;
  // On a collision among the 2^40 codes, create() fails the call instead of replacing an Invite.
  transaction.create(
    getReference("invites", code),
    encodeRecord({
      id: code,
      code,
      inviterId,
      channel,
      phoneE164,
      status: "open",
      createdAtMs,
      expiresAtMs,
      purgeAtMs: createdAtMs + INVITE_RETENTION_MS,
    }),
  );
  return { code, expiresAtMs };
}

/** Writes a new personal code for `uid` and returns `{ code, expiresAtMs }`. */
export function addPersonalCode(transaction, uid) {
  const invite = addInvite(transaction, { inviterId: uid, channel: "code" });
  transaction.update(getReference("users", uid), { inviteCode: invite.code });
  return invite;
}

async function deletePendingConnections(transaction, code) {
  const query = buildQuery("connections", { inviteCode: code });
  for (const reference of await queryReferences(transaction, query)) transaction.delete(reference);
}

/** Sets the final `status` of an Invite and deletes its pending Connections. No read may follow. */
export async function closeInvite(transaction, code, status) {
  await deletePendingConnections(transaction, code);
  transaction.update(getReference("invites", code), { status });
}

/** Deletes an Invite and its pending Connections. No read may follow. */
export async function deleteInvite(transaction, code) {
  await deletePendingConnections(transaction, code);
  transaction.delete(getReference("invites", code));
}
