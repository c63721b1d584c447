import { onDocumentUpdated, onDocumentWritten } from "firebase-functions/firestore";
import { onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { createProfile } from "./account/createProfile.js";
import { deleteUserAccount } from "./account/deletion.js";
import { exportUserData } from "./account/exportUserData.js";
import { handleFixWrite } from "./alerts/handleFixWrite.js";
import { createCallable } from "./callables/createCallable.js";
import * as schemas from "./callables/inputSchemas.js";
import { reconcileMember } from "./connections/reconcileMember.js";
import { removeConnection } from "./connections/removeConnection.js";
import { expireRecords } from "./expiry/expireRecords.js";
import { acceptInvite, declineInvite, previewInvite } from "./invites/inviteeActions.js";
import {
  cancelInvite,
  createInvite,
  getInviteCode,
  regenerateInviteCode,
} from "./invites/inviterActions.js";
import { deletePlace, savePlace, setPlaceAlert } from "./places/placeActions.js";
import { registerPushToken, unregisterPushToken } from "./push/pushTokens.js";
import { acknowledgeSos, cancelSos, startSos } from "./sos/sosActions.js";
import { serveWebPages } from "./web/serveWebPages.js";

function createCallables(pushGateway) {
  return {
    createProfile: createCallable(createProfile, schemas.profileInput),
    exportUserData: createCallable(exportUserData, schemas.emptyInput),
    deleteUserAccount: createCallable(deleteUserAccount, schemas.emptyInput, {
      allowsDeletedUser: true,
    }),

    getInviteCode: createCallable(getInviteCode, schemas.emptyInput),
    regenerateInviteCode: createCallable(regenerateInviteCode, schemas.emptyInput),
    createInvite: createCallable(createInvite, schemas.newInviteInput),
    cancelInvite: createCallable(cancelInvite, schemas.codeInput),
    previewInvite: createCallable(previewInvite, schemas.codeInput),
    acceptInvite: createCallable(acceptInvite, schemas.acceptanceInput, { pushGateway }),
    declineInvite: createCallable(declineInvite, schemas.codeInput),
    removeConnection: createCallable(removeConnection, schemas.memberInput),

    savePlace: createCallable(savePlace, schemas.placeInput),
    deletePlace: createCallable(deletePlace, schemas.placeIdInput),
    setPlaceAlert: createCallable(setPlaceAlert, schemas.placeAlertInput),

    startSos: createCallable(startSos, schemas.sosInput, { pushGateway }),
    cancelSos: createCallable(cancelSos, schemas.emptyInput),
    acknowledgeSos: createCallable(acknowledgeSos, schemas.memberInput),

    registerPushToken: createCallable(registerPushToken, schemas.pushTokenInput),
    unregisterPushToken: createCallable(unregisterPushToken, schemas.pushTokenInput),
  };
}

function reconcileEventMember({ params }) {
  return reconcileMember(params.uid);
}

async function reconcileRenamedMember({ params, data: { before, after } }) {
  if (before.get("displayName") !== after.get("displayName")) await reconcileMember(params.uid);
}

function createTriggers(pushGateway) {
  return {
    onShareUpdated: onDocumentUpdated(
      { document: "shares/{uid}", retry: true },
      reconcileEventMember,
    ),
    onSosSessionWritten: onDocumentWritten(
      { document: "sosSessions/{uid}", retry: true },
      reconcileEventMember,
    ),
    onUserUpdated: onDocumentUpdated(
      { document: "users/{uid}", retry: true },
      reconcileRenamedMember,
    ),
    // Not retried: after a failure, the member's next fix finds the same change.
    onFixWritten: onDocumentWritten(
      { document: "locationFixes/{uid}", secrets: pushGateway.secrets ?? [] },
      (event) => handleFixWrite(pushGateway, event.data),
    ),
  };
}

/**
 * Returns every Cloud Function by name. The entry point initializes the Admin SDK.
 * `pushGateway` is `{ send(tokens, payload), secrets? }`; `send` resolves to `{ invalidTokens }`.
 * `getSiteSettings()` returns the operator's values that serveWebPages needs.
 */
export function createFunctions({ pushGateway, getSiteSettings }) {
  return {
    ...createCallables(pushGateway),
    ...createTriggers(pushGateway),
    expireRecords: onSchedule({ schedule: "every 1 minutes", timeoutSeconds: 300 }, expireRecords),
    serveWebPages: onRequest((request, response) =>
      serveWebPages(request, response, getSiteSettings()),
    ),
  };
}
