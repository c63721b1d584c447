import {
  connectUsers,
  createLinkInvite,
  createUsers,
  dumpDatabase,
  functions,
  getOutcome,
  HOME,
  setUpBackend,
  watchPlace,
} from "../support/backend.js";
import { seedDocuments } from "../support/rulesProject.js";

// No test changes the database, so all of them share one fixture.
setUpBackend({ clearHook: beforeAll });

const CODE = "K7QM4XPD";
const VALID_INPUTS = {
  createProfile: { displayName: "Alice", language: "en" },
  exportUserData: {},
  deleteUserAccount: {},
  getInviteCode: {},
  regenerateInviteCode: {},
  createInvite: { channel: "phone", phoneE164: "+14155550132" },
  cancelInvite: { code: CODE },
  previewInvite: { code: CODE },
  acceptInvite: { code: CODE, shouldShareLocation: true },
  declineInvite: { code: CODE },
  removeConnection: { memberId: "bob" },
  savePlace: { ...HOME, address: "1563 Page St" },
  deletePlace: { placeId: "home" },
  setPlaceAlert: { placeId: "home", memberId: "bob", onArrive: true, onLeave: true },
  startSos: { sosId: "sos1", deviceId: "phone" },
  cancelSos: {},
  acknowledgeSos: { memberId: "bob" },
  registerPushToken: { token: "ios:token" },
  unregisterPushToken: { token: "ios:token" },
};

let alice, bob, mallory, aliceCode, expectedDatabase;

beforeAll(async () => {
  [alice, bob, mallory] = await createUsers("Alice", "Bob", "Mallory");
  await connectUsers(alice, bob);
  await watchPlace(alice, bob);
  await bob.call("startSos", VALID_INPUTS.startSos);
  await mallory.call("savePlace", { ...HOME, placeId: "malloryHome" });
  aliceCode = await createLinkInvite(alice);
  await seedDocuments({ "deletedUsers/deleted": { isComplete: true } });
  expectedDatabase = await dumpDatabase();
});

async function expectOutcomeWithoutChange(calls, expectedOutcome) {
  expect(await Promise.all(calls.map(getOutcome))).toEqual(calls.map(() => expectedOutcome));
  expect(await dumpDatabase()).toEqual(expectedDatabase);
}

test("VALID_INPUTS covers every callable", () => {
  const otherFunctions = Object.keys(functions).filter((name) => !(name in VALID_INPUTS));
  expect(otherFunctions.filter((name) => !name.startsWith("on"))).toEqual([
    "expireRecords",
    "serveWebPages",
  ]);
});

describe.each(Object.entries(VALID_INPUTS))("%s refuses", (functionName, validInput) => {
  test("a signed-out caller", async () => {
    await expectOutcomeWithoutChange(
      [functions[functionName].run({ data: validInput })],
      "not-signed-in",
    );
  });

  test("missing, wrong-typed, oversized and unknown arguments", async () => {
    const invalidInputs = ["text", [], { ...validInput, uid: bob.uid }];
    for (const field of Object.keys(validInput)) {
      const invalidValues = [{ nested: true }, "A".repeat(100_000)];
      if (field !== "address") invalidValues.push(undefined, null);
      invalidInputs.push(...invalidValues.map((value) => ({ ...validInput, [field]: value })));
    }
    await expectOutcomeWithoutChange(
      invalidInputs.map((input) => alice.call(functionName, input)),
      "invalid-input",
    );
  });
});

test("every callable but deleteUserAccount refuses a deleted caller", async () => {
  const calls = Object.entries(VALID_INPUTS)
    .filter(([functionName]) => functionName !== "deleteUserAccount")
    .map(([functionName, data]) => functions[functionName].run({ auth: { uid: "deleted" }, data }));
  await expectOutcomeWithoutChange(calls, "account-deleted");
});

test.each([
  ["createProfile", "displayName", " \u200B "],
  ["createProfile", "displayName", "n".repeat(31)],
  ["createProfile", "language", "xx"],
  ["createInvite", "channel", "code"],
  ["createInvite", "phoneE164", "12ab"],
  ["previewInvite", "code", "K7QM4XP0"],
  ["removeConnection", "memberId", "users/bob"],
  ["savePlace", "name", "n".repeat(41)],
  ["savePlace", "address", "a".repeat(201)],
  ["savePlace", "radiusM", 99],
  ["savePlace", "radiusM", 2001],
  ["savePlace", "radiusM", 150.5],
  ["savePlace", "lat", 90.1],
  ["registerPushToken", "token", "web:token"],
])("%s names %s as invalid for %j", async (functionName, field, value) => {
  const call = alice.call(functionName, { ...VALID_INPUTS[functionName], [field]: value });
  await expect(call).rejects.toMatchObject({
    code: "invalid-argument",
    details: { reason: "invalid-input", field },
  });
});

test.each([
  ["cancelInvite", "invite-not-found", () => ({ code: aliceCode })],
  ["declineInvite", "ok", () => ({ code: aliceCode })],
  ["removeConnection", "not-connected", () => ({ memberId: bob.uid })],
  ["savePlace", "place-not-found", () => ({ name: "Taken" })],
  ["deletePlace", "place-not-found", () => ({})],
  ["setPlaceAlert", "place-not-found", () => ({ memberId: bob.uid })],
  ["setPlaceAlert", "not-connected", () => ({ placeId: "malloryHome", memberId: bob.uid })],
  ["acknowledgeSos", "not-connected", () => ({ memberId: bob.uid })],
  ["cancelSos", "ok", () => ({})],
  ["unregisterPushToken", "ok", () => ({ token: alice.pushToken })],
])(
  "a stranger's %s gives %s and changes nothing of other people",
  async (functionName, expectedOutcome, getFields) => {
    const call = mallory.call(functionName, { ...VALID_INPUTS[functionName], ...getFields() });
    await expectOutcomeWithoutChange([call], expectedOutcome);
  },
);
