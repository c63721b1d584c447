import { createRefusal } from "../callables/refusals.js";
import { encodeRecord, readRecords, runTransaction } from "../database/records.js";
import { getReference } from "../database/references.js";
import { getInitials } from "../domain/text.js";
import { addInvite } from "../invites/inviteRecords.js";

/** Creates the caller's User, Share and personal code. An existing profile is left unchanged. */
export async function createProfile({ uid }, { displayName, language }) {
  await runTransaction(async (transaction) => {
    const [user, tombstone] = await readRecords(transaction, [
      getReference("users", uid),
      getReference("deletedUsers", uid),
    ]);
    if (tombstone) throw createRefusal("account-deleted");
    if (user) return;

    const { code } = addInvite(transaction, { inviterId: uid, channel: "code" });
    transaction.set(
      getReference("users", uid),
      encodeRecord({
        id: uid,
        displayName,
        avatarInitials: getInitials(displayName),
        language,
        inviteCode: code,
        sharingEnabled: false,
        pushTokens: [],
        createdAtMs: Date.now(),
      }),
    );
    transaction.set(
      getReference("shares", uid),
      encodeRecord({
        userId: uid,
        state: "off",
        viewerIds: [],
        sosExcludedUserIds: [],
        reportingDeviceId: null,
        expiresAtMs: null,
        updatedAtMs: Date.now(),
      }),
    );
  });
}
