import { getFirestore, GrpcStatus, Timestamp } from "firebase-admin/firestore";

// A document stores each time as a Timestamp named `<name>At`. Its record, which the domain
// modules work on, holds the same time in epoch milliseconds as `<name>AtMs`.

function isMap(value) {
  return value instanceof Object && Object.getPrototypeOf(value) === Object.prototype;
}

function decodeField([field, value]) {
  if (isMap(value)) return [field, decodeMap(value)];
  return field.endsWith("At") ? [`${field}Ms`, value?.toMillis() ?? null] : [field, value];
}

function decodeMap(map) {
  return Object.fromEntries(Object.entries(map).map(decodeField));
}

function encodeField([field, value]) {
  if (isMap(value)) return [field, encodeRecord(value)];
  if (!field.endsWith("AtMs")) return [field, value];
  return [field.replace(/Ms$/, ""), value === null ? null : Timestamp.fromMillis(value)];
}

/** Returns the record of `snapshot`, or null if the document does not exist. */
export function decodeSnapshot(snapshot) {
  return snapshot.exists ? decodeMap(snapshot.data()) : null;
}

/** Returns the document data for `record`. */
export function encodeRecord(record) {
  return Object.fromEntries(Object.entries(record).map(encodeField));
}

/** Returns the record (or null) at each of `references`. `reader` is Firestore or a Transaction. */
export async function readRecords(reader, references) {
  if (references.length === 0) return [];
  return (await reader.getAll(...references)).map(decodeSnapshot);
}

export async function queryRecords(transaction, query) {
  return (await transaction.get(query)).docs.map(decodeSnapshot);
}

export async function queryReferences(transaction, query) {
  return (await transaction.get(query.select())).docs.map((snapshot) => snapshot.ref);
}

// Under contention, a query can report its aborted transaction as closed. The SDK runs a
// transaction again only for the code ABORTED.
function rethrowClosedAsAborted(error) {
  if (error.details === "Transaction is invalid or closed.") error.code = GrpcStatus.ABORTED;
  throw error;
}

/**
 * A client's batch locks its LocationFix, Share and User, in that order. To avoid a deadlock that
 * aborts the batch, `updateFunction` must read these documents in one request or in the same order,
 * and must query `users` before it reads a User.
 */
export function runTransaction(updateFunction) {
  return getFirestore().runTransaction((transaction) =>
    updateFunction(transaction).catch(rethrowClosedAsAborted),
  );
}
