import { logError } from "../utils/logError.js";

const isString = (value) => typeof value === "string";
const hasFields =
  (...fields) =>
  (record) =>
    fields.every((field) => record?.[field] !== undefined);
const isArrayOf = (isValidItem) => (value) => Array.isArray(value) && value.every(isValidItem);
const isFix = hasFields("lat", "lng", "recordedAtMs");

// Names the slices that outlast a restart. A stored value that fails its check is ignored.
const SLICE_VALIDATORS = {
  profile: hasFields("displayName", "language", "pushTokens"),
  connections: isArrayOf(hasFields("memberId", "memberDisplayName", "status")),
  invites: isArrayOf(hasFields("code", "channel", "expiresAtMs")),
  places: isArrayOf(hasFields("name", "lat", "lng", "radiusM")),
  placeAlerts: isArrayOf(hasFields("placeId", "memberId")),
  placeAlertsAboutUser: isArrayOf(hasFields("ownerId", "placeName")),
  fixes: (fixes) =>
    fixes !== null && typeof fixes === "object" && Object.values(fixes).every(isFix),
  newestEvents: isArrayOf(hasFields("type", "memberId", "occurredAtMs")),
  unreadCount: Number.isInteger,
  pushToken: isString,
  hasSeenPrimer: (value) => value === true,
  dismissedNoticeIds: isArrayOf(isString),
  answeredPromptIds: isArrayOf(isString),
  unconfirmedInviteCode: isString,
};

const SLICE_NAMES = Object.keys(SLICE_VALIDATORS);

const getStorageName = (sliceName) => `session.${sliceName}`;

export async function readStoredSlices(userStorage) {
  const entries = await Promise.all(
    SLICE_NAMES.map(async (name) => [name, await userStorage.readJson(getStorageName(name))]),
  );
  return Object.fromEntries(entries.filter(([name, value]) => SLICE_VALIDATORS[name](value)));
}

/** Writes each slice of `store` when it changes. Returns the stop function. */
export function persistSlices(store, userStorage) {
  return store.subscribe((state, previousState) => {
    for (const name of SLICE_NAMES) {
      if (state[name] === previousState[name]) continue;
      userStorage.writeJson(getStorageName(name), state[name]).catch(logError);
    }
  });
}
