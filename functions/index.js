import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "./createFunctions.js";
import { createRelayPushGateway } from "./push/relayPushGateway.js";
import { getSiteSettings, pushRelaySecret, pushRelayUrl } from "./settings.js";

initializeApp();

const pushGateway = createRelayPushGateway({ url: pushRelayUrl, secret: pushRelaySecret });

export const {
  createProfile,
  exportUserData,
  deleteUserAccount,
  getInviteCode,
  regenerateInviteCode,
  createInvite,
  cancelInvite,
  previewInvite,
  acceptInvite,
  declineInvite,
  removeConnection,
  savePlace,
  deletePlace,
  setPlaceAlert,
  startSos,
  cancelSos,
  acknowledgeSos,
  registerPushToken,
  unregisterPushToken,
  onShareUpdated,
  onSosSessionWritten,
  onUserUpdated,
  onFixWritten,
  expireRecords,
  serveWebPages,
} = createFunctions({ pushGateway, getSiteSettings });
