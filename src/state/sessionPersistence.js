import { logError } from "../utils/logError.js";
import {
  allowNull,
  isBoolean,
  isIdList,
  isString,
  matchArray,
  matchShape,
} from "../utils/shapes.js";

const isNumber = Number.isFinite;
const matchRecords = (shape) => matchArray(matchShape(shape));
const areFixes = matchRecords({ lat: isNumber, lng: isNumber, recordedAtMs: isNumber });

// Names the slices that persist across a restart. A stored value that fails its check is ignored.
const SLICE_VALIDATORS = {
  profile: matchShape({ displayName: isString, language: isString, pushTokens: isIdList }),
  connections: matchRecords({
    memberId: isString,
    memberDisplayName: isString,
    nickname: allowNull(isString),
    status: isString,
  }),
  invites: matchRecords({ code: isString, channel: isString, expiresAtMs: isNumber }),
  places: matchRecords({ name: isString, lat: isNumber, lng: isNumber, radiusM: isNumber }),
  placeAlerts: matchRecords({ placeId: isString, memberId: isString }),
  placeAlertsAboutUser: matchRecords({ ownerId: isString, placeName: isString }),
  newestEvents: matchRecords({ type: isString, memberId: isString, occurredAtMs: isNumber }),
  fixes: (fixes) => fixes !== null && typeof fixes === "object" && areFixes(Object.values(fixes)),
  unreadCount: Number.isInteger,
  pushToken: isString,
  hasSeenPrimer: isBoolean,
  dismissedNoticeIds: isIdList,
  answeredPromptIds: isIdList,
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
