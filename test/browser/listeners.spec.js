import { updateDisplayName } from "../../src/services/profileService.js";
import { expect, test } from "./support/appFixtures.js";

test("a profile change does not reopen the listener stream", async ({ openApp, alice }) => {
  const phone = await openApp(alice);
  await phone.openTab("Settings");
  async function changeDisplayName(displayName) {
    await updateDisplayName(alice.firebase, alice.uid, displayName);
    await expect(phone.findRow(alice.email)).toContainText(displayName);
  }
  // The sign-in checks at startup reopen the stream. This snapshot arrives after them.
  await changeDisplayName("First");
  const requests = phone.recordRequests();

  await changeDisplayName("Second");
  await changeDisplayName("Third");

  // A request without a session id opens a new stream, which attaches every listener again.
  const streamOpenings = requests
    .map((request) => new URL(request.url()))
    .filter((url) => url.pathname.includes("/Listen/") && !url.searchParams.has("SID"));
  expect(streamOpenings).toHaveLength(0);
});
