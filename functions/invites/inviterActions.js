import { readUser } from "../account/readUser.js";
import { createRefusal } from "../callables/refusals.js";
import { queryRecords, readRecords, runTransaction } from "../database/records.js";
import { buildQuery, getReference } from "../database/references.js";
import { MAX_OPEN_INVITES } from "../domain/limits.js";
import {
  addInvite,
  addPersonalCode,
  deleteInvite,
  isInviteOpen,
  isSingleUse,
} from "./inviteRecords.js";

async function readOwnInvite(transaction, uid, code) {
  const [invite] = await readRecords(transaction, [getReference("invites", code)]);
  return invite?.inviterId === uid ? invite : null;
}

async function readPersonalInvite(transaction, uid) {
  const user = await readUser(transaction, uid);
  return readOwnInvite(transaction, uid, user.inviteCode);
}

/** Returns the caller's personal code, after replacing it if it has expired. */
export function getInviteCode({ uid }) {
  return runTransaction(async (transaction) => {
    const invite = await readPersonalInvite(transaction, uid);
    if (!isInviteOpen(invite)) return addPersonalCode(transaction, uid);
    return { code: invite.code, expiresAtMs: invite.expiresAtMs };
  });
}

export function regenerateInviteCode({ uid }) {
  return runTransaction(async (transaction) => {
    const invite = await readPersonalInvite(transaction, uid);
    if (invite) await deleteInvite(transaction, invite.code);
    return addPersonalCode(transaction, uid);
  });
}

/** Creates a single-use invite. `phoneE164` is stored for the inviter and never looked up. */
export function createInvite({ uid }, { channel, phoneE164 }) {
  return runTransaction(async (transaction) => {
    await readUser(transaction, uid);
    const query = buildQuery("invites", { inviterId: uid, status: "open" });
    const invites = await queryRecords(transaction, query);
    if (invites.filter(isSingleUse).filter(isInviteOpen).length >= MAX_OPEN_INVITES) {
      throw createRefusal("invite-limit-exceeded");
    }
    return addInvite(transaction, { inviterId: uid, channel, phoneE164 });
  });
}

export async function cancelInvite({ uid }, { code }) {
  await runTransaction(async (transaction) => {
    const invite = await readOwnInvite(transaction, uid, code);
    if (!invite || !isSingleUse(invite)) throw createRefusal("invite-not-found");
    if (invite.status === "accepted") throw createRefusal("invite-used");
    await deleteInvite(transaction, code);
  });
}
