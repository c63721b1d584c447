import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { setLogLevel } from "firebase/firestore";

// No function is deployed to this project, so a write in it fires no trigger.
const PROJECT_ID = "demo-porchlight-isolated";

const clientsByUid = new Map();
let environment;

/**
 * Registers the hooks that provide a project under the real firestore.rules. `clearHook` is the
 * Jest hook in which its documents are deleted.
 */
export function setUpRulesProject({ clearHook = beforeEach } = {}) {
  let adminApp;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel("silent");
    adminApp = initializeApp({ projectId: PROJECT_ID });
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { rules: readFileSync("firestore.rules", "utf8") },
    });
  });

  clearHook(() => environment.clearFirestore());

  afterAll(async () => {
    clientsByUid.clear();
    await environment.cleanup();
    await deleteApp(adminApp);
  });
}

/** Returns a client Firestore that is signed in as `uid`, or signed out if `uid` is null. */
export function getClient(uid) {
  if (!clientsByUid.has(uid)) {
    const context = uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext();
    clientsByUid.set(uid, context.firestore());
  }
  return clientsByUid.get(uid);
}

/** Writes `documentsByPath`, bypassing the rules. A null value deletes its document. */
export async function seedDocuments(documentsByPath) {
  const batch = getFirestore().batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    if (data) batch.set(getFirestore().doc(path), data);
    else batch.delete(getFirestore().doc(path));
  }
  await batch.commit();
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === "permission-denied") return false;
    throw error;
  }
}

/**
 * Defines one test for each `[title, allowedCase, deniedCase]` in `pairs`. `sendRequest(testCase)`
 * seeds the documents and sends the request.
 */
export function testRulePairs(sendRequest, pairs) {
  test.each(pairs)("%s", async (title, allowedCase, deniedCase) => {
    expect(await isAllowed(sendRequest(allowedCase))).toBe(true);
    expect(await isAllowed(sendRequest(deniedCase))).toBe(false);
  });
}

export function getDateInMinutes(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000);
}
