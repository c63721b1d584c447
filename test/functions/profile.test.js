import {
  connectUsers,
  createUser,
  createUsers,
  dumpDatabase,
  pushGateway,
  readRecord,
  setUpBackend,
} from "../support/backend.js";

setUpBackend();

describe("createProfile", () => {
  test("stores the normalized name and its initials", async () => {
    const { uid } = await createUser("  Maya \n Rivera ", "de");
    expect(await readRecord(`users/${uid}`)).toMatchObject({
      displayName: "Maya Rivera",
      avatarInitials: "MR",
      language: "de",
      sharingEnabled: false,
    });
  });

  test("starts with sharing off and no viewers", async () => {
    const { uid } = await createUser();
    expect(await readRecord(`shares/${uid}`)).toMatchObject({ state: "off", viewerIds: [] });
  });

  test("changes nothing when the profile exists", async () => {
    const user = await createUser();
    const expectedDatabase = await dumpDatabase();
    await user.call("createProfile", { displayName: "Other", language: "fr" });
    expect(await dumpDatabase()).toEqual(expectedDatabase);
  });
});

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
