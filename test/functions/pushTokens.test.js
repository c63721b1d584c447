import { getAuth } from "firebase-admin/auth";
import {
  connectUsers,
  createUser,
  createUsers,
  listPushes,
  pushGateway,
  readRecord,
  setUpBackend,
  updateDocument,
} from "../support/backend.js";

setUpBackend();

describe("push tokens", () => {
  async function readPushTokens({ uid }) {
    return (await readRecord(`users/${uid}`)).pushTokens;
  }

  test("a token moves to the account that registered it last", async () => {
    const [alice, bob] = await createUsers("Alice", "Bob");
    await bob.call("registerPushToken", { token: alice.pushToken });
    expect(await readPushTokens(alice)).toEqual([]);
    expect(await readPushTokens(bob)).toEqual([bob.pushToken, alice.pushToken]);
  });

  test("a repeated registration keeps one copy", async () => {
    const user = await createUser();
    await user.call("registerPushToken", { token: user.pushToken });
    expect(await readPushTokens(user)).toEqual([user.pushToken]);
  });

  test("an eleventh token replaces the oldest", async () => {
    const user = await createUser();
    const tokens = Array.from({ length: 10 }, (_, index) => `android:id:${index}`);
    for (const token of tokens) await user.call("registerPushToken", { token });
    expect(await readPushTokens(user)).toEqual(tokens);
  });

  test("an unregistered token gets no push", async () => {
    const [alice, bob] = await createUsers("Alice", "Bob");
    await alice.call("unregisterPushToken", { token: alice.pushToken });
    await connectUsers(alice, bob);
    expect(pushGateway.send).not.toHaveBeenCalled();
  });

  test("a token that the gateway reports as invalid is pruned", async () => {
    const [alice, bob] = await createUsers("Alice", "Bob");
    await alice.call("registerPushToken", { token: "android:stale" });
    pushGateway.send.mockResolvedValue({ invalidTokens: ["android:stale"] });
    await connectUsers(alice, bob);
    expect(await readPushTokens(alice)).toEqual([alice.pushToken]);
  });
});

describe("after the sign-ins are revoked", () => {
  let alice, bob;

  beforeEach(async () => {
    [alice, bob] = await createUsers("Alice", "Bob");
    // Auth records a revocation to the second, so the registration must be clearly older.
    await updateDocument(`users/${alice.uid}`, { pushTokenRegisteredAt: new Date(0) });
    await getAuth().revokeRefreshTokens(alice.uid);
  });

  test("an earlier token gets no push", async () => {
    await connectUsers(alice, bob);
    expect(listPushes(alice, "accepted")).toEqual([]);
  });

  test("a new registration drops the earlier tokens", async () => {
    await alice.call("registerPushToken", { token: "ios:new" });
    expect((await readRecord(`users/${alice.uid}`)).pushTokens).toEqual(["ios:new"]);
  });

  test("a token that is registered again gets pushes", async () => {
    await alice.call("registerPushToken", { token: alice.pushToken });
    await connectUsers(alice, bob);
    expect(listPushes(alice, "accepted")).toHaveLength(1);
  });
});
