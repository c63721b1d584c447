import { readUser } from "../account/readUser.js";
import { deleteMatches } from "../database/deleteMatches.js";
import { queryReferences, runTransaction } from "../database/records.js";
import { buildQuery } from "../database/references.js";
import { addPersonalCode } from "../invites/inviteRecords.js";
import { assertConnected } from "./assertConnected.js";
import { prepareDisconnection } from "./disconnection.js";

/** Disconnects both sides, and revokes the caller's open invites so `memberId` cannot reconnect. */
export async function removeConnection({ uid }, { memberId }) {
  await runTransaction(async (transaction) => {
    await assertConnected(transaction, uid, memberId);
    const [disconnect, openInvites, pendingConnections] = await Promise.all([
      prepareDisconnection(transaction, uid, memberId),
      queryReferences(transaction, buildQuery("invites", { inviterId: uid, status: "open" })),
      queryReferences(transaction, buildQuery("connections", { memberId: uid, status: "pending" })),
    ]);
    await readUser(transaction, uid);

    disconnect();
    for (const reference of [...openInvites, ...pendingConnections]) transaction.delete(reference);
    addPersonalCode(transaction, uid);
  });

  // The number of events is unbounded, so they are deleted outside the transaction.
  await Promise.all([
    deleteMatches(buildQuery("alertEvents", { recipientId: uid, memberId })),
    deleteMatches(buildQuery("alertEvents", { recipientId: memberId, memberId: uid })),
  ]);
}
