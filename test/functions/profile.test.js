import { createUser, dumpDatabase, readRecord, setUpBackend } from "../support/backend.js";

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
