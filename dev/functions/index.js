import "./disableDebugLogs.js";
import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "../../functions/createFunctions.js";
import { createRecordingPushGateway } from "./recordingPushGateway.js";
import { getSampleSiteSettings } from "./sampleSiteSettings.js";

// Without this, firebase-admin probes for Google Cloud's metadata server.
process.env.METADATA_SERVER_DETECTION = "none";

initializeApp();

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
} = createFunctions({
  pushGateway: createRecordingPushGateway(),
  getSiteSettings: getSampleSiteSettings,
});
