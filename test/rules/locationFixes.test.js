import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from "firebase/firestore";
import {
  getClient,
  getDateInMinutes,
  isAllowed,
  seedDocuments,
  setUpRulesProject,
  testRulePairs,
} from "../support/rulesProject.js";

setUpRulesProject();

const FIX_PATH = "locationFixes/bob";
const STORED_FIX = {
  userId: "bob",
  deviceId: "phone",
  lat: 40,
  lng: -75,
  accuracyM: 10,
  batteryPct: 80,
  charging: false,
  recordedAt: getDateInMinutes(-1),
  sos: false,
};

// By default Bob shares with Alice from his phone and has no SosSession.
function seedScenario({ connection = {}, share, sos, storedFix = STORED_FIX }) {
  return seedDocuments({
    "connections/alice_bob": connection && { status: "accepted", ...connection },
    "connections/bob_alice": { status: "accepted" },
    "shares/bob":
      share === null
        ? null
        : {
            state: "active",
            viewerIds: ["alice"],
            sosExcludedUserIds: [],
            reportingDeviceId: "phone",
            expiresAt: null,
            ...share,
          },
    "sosSessions/bob": sos && {
      active: true,
      recipientIds: ["alice"],
      deviceId: "phone",
      endsAt: getDateInMinutes(60),
      ...sos,
    },
    [FIX_PATH]: storedFix,
  });
}

async function readFix({ uid = "alice", ...scenario }) {
  await seedScenario(scenario);
  await getDocFromServer(doc(getClient(uid), FIX_PATH));
}

async function writeFix({ uid = "bob", fix, ...scenario }) {
  await seedScenario(scenario);
  const fields = Object.entries({ ...STORED_FIX, recordedAt: new Date(), ...fix });
  const definedFields = fields.filter(([, value]) => value !== undefined);
  await setDoc(doc(getClient(uid), FIX_PATH), Object.fromEntries(definedFields));
}

function addSosWhilePaused({ share, sos, ...scenario }) {
  return { ...scenario, share: { state: "paused", ...share }, sos: { ...sos } };
}

const SHARE_PAIRS = [
  ["needs a sign-in", {}, { uid: null }],
  ["ends when paused", {}, { share: { state: "paused" } }],
  ["ends when off", {}, { share: { state: "off" } }],
  ["ends when the Share is deleted", {}, { share: null }],
  [
    "ends at expiresAt",
    { share: { expiresAt: getDateInMinutes(60) } },
    { share: { expiresAt: getDateInMinutes(-0.1) } },
  ],
];

const SOS_PAIRS = [
  ["ends when cancelled", {}, { sos: { active: false } }],
  ["ends at endsAt while still marked active", {}, { sos: { endsAt: getDateInMinutes(-0.1) } }],
];

const CONNECTION_PAIRS = [
  ["is denied to a stranger", {}, { uid: "mallory" }],
  ["needs the reader's own Connection", {}, { connection: null }],
  ["is denied while the Connection is pending", {}, { connection: { status: "pending" } }],
];

describe("reading a fix under a Share", () => {
  testRulePairs(readFix, [
    ...SHARE_PAIRS,
    ...CONNECTION_PAIRS,
    ["needs the reader in viewerIds", {}, { share: { viewerIds: ["carol"] } }],
    [
      "ignores the denormalized memberShareState",
      { connection: { memberShareState: "paused" } },
      { connection: { memberShareState: "active" }, share: { state: "paused" } },
    ],
  ]);

  test("is denied as a list query", async () => {
    await readFix({});
    const fixes = query(
      collection(getClient("alice"), "locationFixes"),
      where(documentId(), "==", "bob"),
    );
    expect(await isAllowed(getDocsFromServer(fixes))).toBe(false);
  });
});

describe("reading a fix under an SOS while paused", () => {
  testRulePairs(
    (scenario) => readFix(addSosWhilePaused(scenario)),
    [
      ...SOS_PAIRS,
      ...CONNECTION_PAIRS,
      ["needs the reader in recipientIds", {}, { sos: { recipientIds: ["carol"] } }],
      ["ends when the reader is excluded", {}, { share: { sosExcludedUserIds: ["alice"] } }],
    ],
  );
});

describe("writing a fix under a Share", () => {
  testRulePairs(writeFix, [
    ...SHARE_PAIRS,
    ["is for its owner, not a viewer", {}, { uid: "alice" }],
    [
      "is for its owner when none is stored",
      { storedFix: null },
      { storedFix: null, uid: "alice" },
    ],
    ["is for the reporting device", {}, { fix: { deviceId: "tablet" } }],
    [
      "needs a time no older than the stored fix",
      { fix: { recordedAt: STORED_FIX.recordedAt } },
      { fix: { recordedAt: new Date(STORED_FIX.recordedAt - 1) } },
    ],
  ]);

  testRulePairs(
    (minuteCount) => writeFix({ fix: { recordedAt: getDateInMinutes(minuteCount) } }),
    [["needs a time at most 5 minutes ahead", 4.9, 6]],
  );
});

describe("writing a fix under an SOS while paused", () => {
  testRulePairs(
    (scenario) => writeFix(addSosWhilePaused(scenario)),
    [...SOS_PAIRS, ["is for the device that sent the SOS", {}, { sos: { deviceId: "tablet" } }]],
  );
});

describe("the reporting device replacing a fix during another device's SOS", () => {
  const storedFix = { ...STORED_FIX, deviceId: "tablet" };
  const sos = { deviceId: "tablet" };
  testRulePairs(
    (scenario) => writeFix({ storedFix, sos, ...scenario }),
    [
      ["is allowed if no fix is stored", { storedFix: null }, {}],
      ["is allowed for its own fix", { storedFix: STORED_FIX }, {}],
      ["is allowed with no SosSession", { sos: null }, {}],
      ["is allowed once the SOS has ended", { sos: { ...sos, active: false } }, {}],
      ["is allowed for a third device's fix", { sos: { deviceId: "watch" } }, {}],
    ],
  );
});

describe("the fields of a first fix", () => {
  testRulePairs(
    (fix) => writeFix({ fix, storedFix: null }),
    [
      ["include no unknown field", {}, { role: "admin" }],
      ["name the owner in userId", {}, { userId: "alice" }],
      ["keep lat at most 90", { lat: 90 }, { lat: 90.01 }],
      ["keep lat at least -90", { lat: -90 }, { lat: -90.01 }],
      ["keep lng at most 180", { lng: 180 }, { lng: 180.01 }],
      ["keep lng at least -180", { lng: -180 }, { lng: -180.01 }],
      ["have a numeric lat", { lat: 40 }, { lat: "40" }],
      ["have no NaN", { lng: 0 }, { lng: NaN }],
      ["include accuracyM, even if null", { accuracyM: null }, { accuracyM: undefined }],
      ["keep accuracyM at least 0", { accuracyM: 0 }, { accuracyM: -1 }],
      ["keep accuracyM finite", { accuracyM: 150_000 }, { accuracyM: Infinity }],
      ["omit an unknown batteryPct", { batteryPct: undefined }, { batteryPct: null }],
      ["keep batteryPct at least 0", { batteryPct: 0 }, { batteryPct: -1 }],
      ["keep batteryPct at most 100", { batteryPct: 100 }, { batteryPct: 101 }],
      ["have an integer batteryPct", { batteryPct: 56 }, { batteryPct: 56.5 }],
      ["have a boolean charging, or none", { charging: undefined }, { charging: "yes" }],
      ["have a boolean sos", { sos: true }, { sos: "true" }],
      ["have a timestamp recordedAt", {}, { recordedAt: 0 }],
    ],
  );
});

describe.each(["active", "paused"])("deleting a fix while %s", (state) => {
  async function deleteFix(uid) {
    await seedScenario({ share: { state } });
    await deleteDoc(doc(getClient(uid), FIX_PATH));
  }

  testRulePairs(deleteFix, [["is for its owner", "bob", "alice"]]);
});
