import { z } from "zod";
import { normalizeLongitude } from "../domain/geometry.js";
import { parseInviteCode } from "../domain/inviteCode.js";
import { SUPPORTED_LANGUAGES } from "../domain/languages.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_RADIUS_M,
  MIN_PLACE_RADIUS_M,
} from "../domain/limits.js";
import { countCharacters, getNameError, normalizeText } from "../domain/text.js";

// Optional fields are nullish, because the client SDK encodes `undefined` as null.

const MAX_RAW_TEXT_LENGTH = 2000;

const rawTextSchema = z.string().max(MAX_RAW_TEXT_LENGTH);
const textSchema = rawTextSchema.transform(normalizeText);
const codeSchema = rawTextSchema.transform((input) => parseInviteCode(input).code).pipe(z.string());
// No underscore: it separates the two parts of a Connection's or a PlaceAlert's id.
const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
const clientIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);
const latitudeSchema = z.number().min(-90).max(90);

function createNameSchema(maxLength) {
  return textSchema.refine((name) => getNameError(name, maxLength) === null);
}

export const emptyInput = z.strictObject({});

export const profileInput = z.strictObject({
  displayName: createNameSchema(MAX_PERSON_NAME_LENGTH),
  language: z.enum(SUPPORTED_LANGUAGES),
});

export const newInviteInput = z.discriminatedUnion("channel", [
  z.strictObject({ channel: z.literal("link"), phoneE164: z.null().optional() }),
  z.strictObject({ channel: z.literal("phone"), phoneE164: z.e164() }),
]);

export const codeInput = z.strictObject({ code: codeSchema });

export const acceptanceInput = z.strictObject({
  code: codeSchema,
  shouldShareLocation: z.boolean(),
});

export const memberInput = z.strictObject({ memberId: documentIdSchema });

export const placeIdInput = z.strictObject({ placeId: documentIdSchema });

export const placeInput = z.strictObject({
  placeId: documentIdSchema,
  name: createNameSchema(MAX_PLACE_NAME_LENGTH),
  lat: latitudeSchema,
  lng: z.number().transform(normalizeLongitude).pipe(z.number().min(-180).max(180)),
  radiusM: z.int().min(MIN_PLACE_RADIUS_M).max(MAX_PLACE_RADIUS_M),
  address: textSchema.refine((address) => countCharacters(address) <= MAX_ADDRESS_LENGTH).nullish(),
});

export const placeAlertInput = z.strictObject({
  placeId: documentIdSchema,
  memberId: documentIdSchema,
  onArrive: z.boolean(),
  onLeave: z.boolean(),
});

// An invalid fix, or an invalid part of one, becomes null so that it never stops an SOS.
const sosFixSchema = z.object({
  lat: latitudeSchema,
  lng: z.number().min(-180).max(180),
  recordedAtMs: z.number().min(0),
  accuracyM: z.number().min(0).nullable().catch(null),
  batteryPct: z.int().min(0).max(100).nullable().catch(null),
  charging: z.boolean().nullable().catch(null),
});

export const sosInput = z.strictObject({
  sosId: clientIdSchema,
  deviceId: clientIdSchema,
  fix: sosFixSchema.nullable().catch(null),
});

export const pushTokenInput = z.strictObject({
  token: z.string().regex(/^(ios|android):[!-~]{1,1024}$/),
});
