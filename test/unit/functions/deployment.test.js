import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createFunctions } from "../../../functions/createFunctions.js";

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

test.each(["functions", "dev/functions"])(
  "%s/index.js loads in Node and exports every function",
  (directory) => {
    const script = `import("./${directory}/index.js").then((entry) => console.log(Object.keys(entry).join()))`;
    const output = execFileSync(process.execPath, ["--eval", script], {
      encoding: "utf8",
      env: process.env,
    });
    expect(output.trim().split(",")).toEqual(
      Object.keys(createFunctions({ pushGateway: {} })).sort(),
    );
  },
);

test("the lock file of functions/ matches its package.json", () => {
  const { packages } = readJson("functions/package-lock.json");
  expect(packages[""].dependencies).toEqual(readJson("functions/package.json").dependencies);
});

// The emulator enforces no indexes. Queries with only equality filters need no composite index.
describe("firestore.indexes.json", () => {
  const { indexes, fieldOverrides } = readJson("firestore.indexes.json");

  test.each([
    ["alertEvents", "recipientId", "occurredAt", "DESCENDING"],
    ["invites", "status", "expiresAt", "ASCENDING"],
    ["shares", "state", "expiresAt", "ASCENDING"],
    ["sosSessions", "active", "endsAt", "ASCENDING"],
  ])("serves %s by %s, ordered by %s", (collectionGroup, equalityField, orderField, order) => {
    const fields = [
      { fieldPath: equalityField, order: "ASCENDING" },
      { fieldPath: orderField, order },
    ];
    expect(indexes).toContainEqual({ collectionGroup, queryScope: "COLLECTION", fields });
  });

  test.each([
    ["alertEvents", "expiresAt"],
    ["codeAttempts", "expiresAt"],
    ["deletedUsers", "expiresAt"],
    ["invites", "purgeAt"],
  ])("has a TTL policy on %s.%s", (collectionGroup, fieldPath) => {
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, ttl: true, indexes: [] });
  });

  test.each(["presence", "locationFixes"])("exempts %s from indexing", (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath: "*", indexes: [] });
  });
});
