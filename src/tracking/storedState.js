import {
  allowNull,
  isBoolean,
  isIdList,
  isString,
  matchArray,
  matchShape,
} from "../utils/shapes.js";
import { isValidPosition } from "./positions.js";

function pickFields(value, shape) {
  return Object.fromEntries(Object.keys(shape).map((field) => [field, value[field] ?? null]));
}

const SHARE_SHAPE = {
  state: isString,
  viewerIds: isIdList,
  sosExcludedUserIds: isIdList,
  reportingDeviceId: allowNull(isString),
  expiresAtMs: allowNull(Number.isFinite),
};

const SOS_SESSION_SHAPE = {
  sosId: isString,
  deviceId: isString,
  active: isBoolean,
  endsAtMs: Number.isFinite,
  recipientIds: isIdList,
  acknowledgedByIds: isIdList,
};

const WITHDRAWAL_SHAPES = new Map([
  ["pause", {}],
  ["off", { deviceId: isString }],
  ["activation", { deviceId: isString }],
  ["members", { viewerIds: isIdList, sosRecipientIds: isIdList }],
  ["sos", { sosId: isString }],
]);

function isWithdrawal(value) {
  const shape = WITHDRAWAL_SHAPES.get(value?.type);
  return shape !== undefined && matchShape(shape)(value);
}

// Each record is written and validated as a whole, so a consent never outlives its withdrawals.
const RECORD_SHAPES = {
  trackerConsent: {
    deviceId: isString,
    share: allowNull(matchShape(SHARE_SHAPE)),
    sosSession: allowNull(matchShape(SOS_SESSION_SHAPE)),
    hasSharingConsent: isBoolean,
    consentedSosId: allowNull(isString),
    consentedAtMs: Number.isFinite,
    sosRequest: allowNull(matchShape({ sosId: isString, position: allowNull(isValidPosition) })),
    withdrawals: matchArray(isWithdrawal),
  },
  trackerUploads: {
    queuedPosition: allowNull(isValidPosition),
    lastUpload: allowNull(matchShape({ position: isValidPosition, sentAtMs: Number.isFinite })),
    signedOutAtMs: allowNull(Number.isFinite),
  },
};

/** Returns the fields of the server's Share and SosSession records that the tracker keeps. */
export function toStoredDocuments(share, sosSession) {
  return {
    share: share && pickFields(share, SHARE_SHAPE),
    sosSession: sosSession && pickFields(sosSession, SOS_SESSION_SHAPE),
  };
}

/** Returns the stored state fields. The fields of an absent or corrupt record are omitted. */
export async function readStoredState(userStorage) {
  const state = {};
  for (const [name, shape] of Object.entries(RECORD_SHAPES)) {
    const record = await userStorage.readJson(name);
    if (matchShape(shape)(record)) Object.assign(state, pickFields(record, shape));
  }
  return state;
}

/** Writes each record that differs between `previousState` and `state`. */
export async function writeChangedRecords(userStorage, state, previousState) {
  for (const [name, shape] of Object.entries(RECORD_SHAPES)) {
    const hasChanged = Object.keys(shape).some((field) => state[field] !== previousState[field]);
    if (hasChanged) await userStorage.writeJson(name, pickFields(state, shape));
  }
}
