import { Firestore, Query, Transaction, WriteBatch } from "firebase-admin/firestore";

// DocumentReference reads through Firestore.getAll, and every write goes through a WriteBatch.
const READ_METHODS = [
  [Firestore.prototype, "getAll"],
  [Query.prototype, "get"],
  [Transaction.prototype, "get"],
  [Transaction.prototype, "getAll"],
];
const WRITE_METHODS = ["create", "set", "update", "delete"].map((name) => [
  WriteBatch.prototype,
  name,
]);

function wrapMethod([prototype, name], mapResult) {
  const original = prototype[name];
  prototype[name] = function (...parameters) {
    return mapResult(original.apply(this, parameters));
  };
  return () => {
    prototype[name] = original;
  };
}

/** Runs `action` and returns the billed `{ readCount, writeCount }` of this process's Admin SDK. */
export async function countFirestoreOperations(action) {
  const counts = { readCount: 0, writeCount: 0 };
  async function countRead(promise) {
    const result = await promise;
    counts.readCount += Math.max(1, result.length ?? result.size ?? 1);
    return result;
  }
  function countWrite(batch) {
    counts.writeCount += 1;
    return batch;
  }

  const restoreFunctions = [
    ...READ_METHODS.map((method) => wrapMethod(method, countRead)),
    ...WRITE_METHODS.map((method) => wrapMethod(method, countWrite)),
  ];
  try {
    await action();
    return counts;
  } finally {
    for (const restoreMethod of restoreFunctions) restoreMethod();
  }
}
