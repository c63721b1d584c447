import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../functions/domain/time.js";

/** Noon in the local time zone, so that displayed times and days are the same on every machine. */
export const NOW_MS = new Date(2027, 0, 8, 12).getTime();
export const USER = { uid: "sam", email: "sam@example.com" };
export const INVITE_CODE = "K7QM4XPD";

export function buildProfile(overrides) {
  return {
    id: USER.uid,
    displayName: "Sam Reyes",
    language: "en",
    sharingEnabled: false,
    pushTokens: [],
    ...overrides,
  };
}

export function buildConnection(memberId, memberDisplayName, overrides) {
  return {
    id: `${USER.uid}_${memberId}`,
    memberId,
    memberDisplayName,
    nickname: null,
    status: "accepted",
    acceptedAtMs: NOW_MS - DAY_MS,
    memberShareState: "active",
    memberSosId: null,
    memberSosEndsAtMs: null,
    ...overrides,
  };
}

export const MOM = buildConnection("mom", "Ana Reyes");
export const DAD = buildConnection("dad", "Luis Reyes");
export const PAUSED_MOM = { ...MOM, memberShareState: "paused" };
export const MOM_WITH_SOS = {
  ...PAUSED_MOM,
  memberSosId: "sos-1",
  memberSosStartedAtMs: NOW_MS - 58 * MINUTE_MS,
  memberSosEndsAtMs: NOW_MS + 2 * MINUTE_MS,
  isMemberSosAcknowledged: false,
};

export function buildFix(overrides) {
  return {
    lat: 40.01,
    lng: -75,
    accuracyM: 10,
    batteryPct: 56,
    charging: false,
    recordedAtMs: NOW_MS - 2 * MINUTE_MS,
    ...overrides,
  };
}

export function buildInvite(code, overrides) {
  return { id: code, code, channel: "link", expiresAtMs: NOW_MS + 7 * DAY_MS, ...overrides };
}

export function buildPlace(overrides) {
  return { id: "home", name: "Home", lat: 40.01, lng: -75, radiusM: 150, ...overrides };
}

export function buildEvent(id, overrides) {
  return {
    id,
    type: "arrive",
    memberId: "mom",
    placeName: "Home",
    occurredAtMs: NOW_MS - HOUR_MS,
    expiresAtMs: NOW_MS + DAY_MS,
    read: true,
    ...overrides,
  };
}

export function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

/** Returns the error of a callable that refuses with `details`. */
export function buildRefusal(reason, details) {
  return Object.assign(new Error(`Refused: reason=${reason}`), { details: { reason, ...details } });
}

export function buildError(code) {
  return Object.assign(new Error(`Failed: code=${code}`), { code });
}
