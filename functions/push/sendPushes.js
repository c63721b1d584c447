import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { readRecords } from "../database/records.js";
import { getConnectionReference, getReference } from "../database/references.js";
import { buildPushPayload } from "./buildPushPayload.js";
import { getValidPushTokens } from "./pushTokens.js";

async function sendPush(pushGateway, alertEvent, extraData) {
  const recipientReference = getReference("users", alertEvent.recipientId);
  const [recipient, connection] = await readRecords(getFirestore(), [
    recipientReference,
    getConnectionReference(alertEvent.recipientId, alertEvent.memberId),
  ]);
  if (!recipient || !connection) return;
  const tokens = await getValidPushTokens(recipient);
  if (tokens.length === 0) return;

  const payload = buildPushPayload(alertEvent, {
    language: recipient.language,
    memberName: connection.nickname ?? connection.memberDisplayName,
    extraData,
  });
  const { invalidTokens } = await pushGateway.send(tokens, payload);
  if (invalidTokens.length > 0) {
    await recipientReference.update({ pushTokens: FieldValue.arrayRemove(...invalidTokens) });
  }
}

/**
 * Sends one push for each of the committed `alertEvents`, with `extraData` added to its data.
 * It never rejects and never retries: the event is already in the recipient's inbox.
 */
export async function sendPushes(pushGateway, alertEvents, extraData = {}) {
  await Promise.all(
    alertEvents.map((alertEvent) =>
      sendPush(pushGateway, alertEvent, extraData).catch((error) => {
        // error.message is omitted, because it can quote a token or the payload.
        warn("Push delivery failed", {
          type: alertEvent.type,
          errorName: error.name,
          errorCode: error.code ?? error.cause?.code,
        });
      }),
    ),
  );
}
