import { warn } from "firebase-functions/logger";
import {
  createFamily,
  listAlerts,
  listAlertTypes,
  listPushes,
  pushGateway,
  reportFix,
  setUpBackend,
  updateDocument,
  watchPlace,
} from "../support/backend.js";

jest.mock("firebase-functions/logger");

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

async function reportArrival() {
  await reportFix(bob, 500);
  await reportFix(bob, 50);
}

test("a push uses the recipient's language and nickname", async () => {
  await updateDocument(`users/${alice.uid}`, { language: "es" });
  await updateDocument(`connections/${alice.uid}_${bob.uid}`, { nickname: "💖✨" });
  await watchPlace(alice, bob);
  await reportArrival();
  expect(listPushes(alice, "arrive")).toMatchObject([{ title: "💖✨ llegó a Home" }]);
});

test.each(["Mum's & Dad's", "{{name}} $t(x)"])(
  "the place name %s is unchanged in push and inbox",
  async (name) => {
    await watchPlace(alice, bob, { name });
    await reportArrival();
    expect(listPushes(alice, "arrive")).toMatchObject([{ title: `Bob arrived at ${name}` }]);
    expect(await listAlerts(alice)).toMatchObject([{ placeName: name }]);
  },
);

test("the AlertEvent is committed before its push is sent", async () => {
  let alertTypesAtSend;
  pushGateway.send.mockImplementation(async () => {
    alertTypesAtSend = await listAlertTypes(alice);
    return { invalidTokens: [] };
  });
  await watchPlace(alice, bob);
  await reportArrival();
  expect(alertTypesAtSend).toEqual(["arrive"]);
});

describe("when the first of two pushes throws", () => {
  beforeEach(async () => {
    await watchPlace(alice, bob);
    await watchPlace(carol, bob, { placeId: "carolHome" });
    warn.mockClear();
    pushGateway.send.mockClear().mockRejectedValueOnce(new Error(`Rejected ${alice.pushToken}`));
    await reportArrival();
  });

  test("each recipient has one inbox event", async () => {
    expect(await listAlertTypes(alice)).toEqual(["arrive"]);
    expect(await listAlertTypes(carol)).toEqual(["arrive"]);
  });

  test("each push is attempted once", () => {
    expect(pushGateway.send).toHaveBeenCalledTimes(2);
  });

  test("the log holds no token", () => {
    expect(warn.mock.calls).toEqual([
      ["Push delivery failed", { type: "arrive", errorName: "Error" }],
    ]);
  });
});
