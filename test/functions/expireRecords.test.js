import {
  activateShare,
  createFamily,
  createLinkInvite,
  dumpDatabase,
  functions,
  readConnection,
  readRecord,
  setUpBackend,
  updateDocument,
  updateShare,
} from "../support/backend.js";
import { getDateInMinutes } from "../support/rulesProject.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

test("ends an SOS that has reached endsAt", async () => {
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone" });
  await updateDocument(`sosSessions/${bob.uid}`, { endsAt: new Date() });
  await functions.expireRecords.run();
  expect((await readRecord(`sosSessions/${bob.uid}`)).active).toBe(false);
});

test("pauses an expired Share and clears sharingEnabled", async () => {
  await updateDocument(`users/${bob.uid}`, { sharingEnabled: true });
  await updateShare(bob, { expiresAt: new Date() });
  await functions.expireRecords.run();
  expect(await readRecord(`shares/${bob.uid}`)).toMatchObject({
    state: "paused",
    expiresAtMs: null,
  });
  expect((await readRecord(`users/${bob.uid}`)).sharingEnabled).toBe(false);
});

test("closes an expired invite and deletes its pending Connection", async () => {
  const code = await createLinkInvite(alice);
  await carol.call("previewInvite", { code });
  await updateDocument(`invites/${code}`, { expiresAt: new Date() });
  await functions.expireRecords.run();
  expect((await readRecord(`invites/${code}`)).status).toBe("expired");
  expect(await readConnection(carol, alice)).toBeNull();
});

test("changes nothing that has not expired", async () => {
  await activateShare(alice, { expiresAt: getDateInMinutes(60) });
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone" });
  const expectedDatabase = await dumpDatabase();
  await functions.expireRecords.run();
  expect(await dumpDatabase()).toEqual(expectedDatabase);
});
