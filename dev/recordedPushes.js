import { EMULATOR_PORTS, PROJECT_ID } from "./emulatorClients.js";

const DATABASE_PATH = `projects/${PROJECT_ID}/databases/(default)`;
const QUERY_URL = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/${DATABASE_PATH}/documents:runQuery`;

function decodeValue({ mapValue, stringValue, integerValue, doubleValue }) {
  if (!mapValue) return stringValue ?? Number(integerValue ?? doubleValue);
  const entries = Object.entries(mapValue.fields);
  return Object.fromEntries(entries.map(([field, value]) => [field, decodeValue(value)]));
}

/**
 * Returns the pushes that the fake gateway recorded for `token`, newest first, as
 * `{ id, title, body, data }`. The rules do not mention `devPushes`, so this uses the emulator's
 * documented "owner" credential.
 */
export async function fetchRecordedPushes(token) {
  const fieldFilter = {
    field: { fieldPath: "tokens" },
    op: "ARRAY_CONTAINS",
    value: { stringValue: token },
  };
  const response = await fetch(QUERY_URL, {
    method: "POST",
    headers: { Authorization: "Bearer owner" },
    body: JSON.stringify({
      structuredQuery: { from: [{ collectionId: "devPushes" }], where: { fieldFilter } },
    }),
  });
  const results = await response.json();
  return results
    .flatMap((result) => result.document ?? [])
    .sort((first, second) => Date.parse(second.createTime) - Date.parse(first.createTime))
    .map(({ name, fields }) => ({ id: name, ...decodeValue(fields.payload) }));
}
