import { DAY_MS, HOUR_MS } from "./time.js";

export const MAX_CONNECTIONS = 50;
export const MAX_OPEN_INVITES = 10;
export const MAX_PLACES = 20;

export const MAX_PERSON_NAME_LENGTH = 30;
export const MAX_PLACE_NAME_LENGTH = 40;
export const MAX_ADDRESS_LENGTH = 200;

export const MIN_PLACE_RADIUS_M = 100;
export const DEFAULT_PLACE_RADIUS_M = 150;
export const MAX_PLACE_RADIUS_M = 2000;

export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const SOS_DURATION_MS = HOUR_MS;
export const ALERT_EVENT_LIFETIME_MS = 30 * DAY_MS;
