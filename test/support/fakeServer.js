/**
 * Replaces the tracker's services with an in-memory server, so that tests can use fake timers.
 * test/integration/tracking runs the real services against the rules.
 */
import { isShareActive, isSosActive } from "../../functions/domain/visibility.js";
import { SOS_DURATION_MS } from "../../functions/domain/limits.js";
import * as authStateService from "../../src/services/authStateService.js";
import * as fixService from "../../src/services/fixService.js";
import * as shareService from "../../src/services/shareService.js";
import * as sosService from "../../src/services/sosService.js";
import { createCodedError } from "../../src/utils/errors.js";
import { isFutureTime } from "../../src/tracking/positions.js";

jest.mock("../../src/services/authStateService.js");
jest.mock("../../src/services/fixService.js");
jest.mock("../../src/services/shareService.js");
jest.mock("../../src/services/sosService.js");
jest.mock("../../src/utils/logError.js");

export const UID = "sam";

const addIds = (ids, addedIds) => [...removeIds(ids, addedIds), ...addedIds];
const removeIds = (ids, removedIds) => ids.filter((id) => !removedIds.includes(id));

function isFixAllowed({ share, sosSession, isRefusingFixes }, fix, nowMs) {
  const isAuthorized =
    (isShareActive(share, nowMs) && share.reportingDeviceId === fix.deviceId) ||
    (isSosActive(sosSession, nowMs) && sosSession.deviceId === fix.deviceId);
  return isAuthorized && !isRefusingFixes && !isFutureTime(fix.recordedAtMs, nowMs);
}

function createRequestHandlers(server) {
  const { updateShare, updateSosSession } = server;
  const getNowMs = () => Date.now() + server.clockOffsetMs;
  return {
    fetchServerTimeMs: getNowMs,
    fetchShare: () => server.share,
    fetchSosSession: () => server.sosSession,
    activateShare: (uid, { deviceId, viewerIds, expiresAtMs }) =>
      updateShare({
        state: "active",
        reportingDeviceId: deviceId,
        viewerIds,
        expiresAtMs,
      }),
    pauseShare: () => updateShare({ state: "paused" }),
    turnShareOff: () => updateShare({ state: "off" }),
    setShareExpiry: (uid, expiresAtMs) => updateShare({ expiresAtMs }),
    addShareMembers: (uid, { viewerIds, sosRecipientIds }) =>
      updateShare({
        viewerIds: addIds(server.share.viewerIds, viewerIds),
        sosExcludedUserIds: removeIds(server.share.sosExcludedUserIds, sosRecipientIds),
      }),
    removeShareMembers: (uid, { viewerIds, sosRecipientIds }) =>
      updateShare({
        viewerIds: removeIds(server.share.viewerIds, viewerIds),
        sosExcludedUserIds: addIds(server.share.sosExcludedUserIds, sosRecipientIds),
      }),
    startSos({ sosId, deviceId }) {
      const recipientIds = removeIds(["mom", "dad"], server.share.sosExcludedUserIds);
      if (recipientIds.length === 0) {
        throw Object.assign(new Error("No recipient"), { details: { reason: "not-connected" } });
      }
      const endsAtMs = getNowMs() + SOS_DURATION_MS;
      updateSosSession({
        sosId,
        deviceId,
        active: true,
        endsAtMs,
        recipientIds,
        acknowledgedByIds: [],
      });
    },
    cancelSos: () => updateSosSession({ active: false }),
    uploadFix(uid, fix) {
      if (!isFixAllowed(server, fix, getNowMs())) {
        throw createCodedError("permission-denied", "The rules deny the fix");
      }
      server.fixes.push({ ...fix, receivedAtMs: Date.now(), viewerIds: server.share.viewerIds });
    },
  };
}

export function installFakeServer() {
  const listeners = new Set();
  const server = {
    share: {
      state: "off",
      viewerIds: [],
      sosExcludedUserIds: [],
      reportingDeviceId: null,
      expiresAtMs: null,
    },
    sosSession: null,
    /** Each accepted fix, with `receivedAtMs` and the `viewerIds` who could read it. */
    fixes: [],
    listeners,
    signedInUid: UID,
    isReachable: true,
    isRefusingFixes: false,
    latencyMs: 0,
    clockOffsetMs: 0,
    updateShare: (changes) => updateDocument("share", changes),
    updateSosSession: (changes) => updateDocument("sosSession", changes),
  };

  function updateDocument(name, changes) {
    server[name] = { ...server[name], ...changes };
    listeners.forEach(({ onChange }) => onChange());
  }

  function addListener(firebase, uid, onChange, onError) {
    const listener = { onChange, onError };
    listeners.add(listener);
    if (server.isReachable) Promise.resolve().then(onChange);
    return () => listeners.delete(listener);
  }

  const services = { ...authStateService, ...fixService, ...shareService, ...sosService };
  for (const [name, handleRequest] of Object.entries(createRequestHandlers(server))) {
    services[name].mockReset().mockImplementation(async (firebase, ...args) => {
      if (server.latencyMs > 0)
        await new Promise((resolve) => setTimeout(resolve, server.latencyMs));
      if (!server.isReachable) throw createCodedError("unknown", "The request failed");
      return handleRequest(...args);
    });
  }
  services.subscribeToShare.mockImplementation(addListener);
  services.subscribeToSosSession.mockImplementation(addListener);
  services.getCurrentUid.mockImplementation(() => server.signedInUid);
  services.waitForRestoredUid.mockImplementation(async () => server.signedInUid);
  return server;
}
