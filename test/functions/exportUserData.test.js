import { HOME, setUpBackend } from "../support/backend.js";
import { createFamilyWithActivity } from "./createFamilyWithActivity.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamilyWithActivity();
});

test("the export has the caller's data with ISO times", async () => {
  expect(await bob.call("exportUserData")).toMatchObject({
    email: "user@example.com",
    profile: { displayName: "Bob", createdAt: expect.stringMatching(/^\d{4}-.+Z$/) },
    share: { state: "active" },
    locationFix: { lng: HOME.lng },
    sosSession: { sosId: "sos1" },
    connections: Array(3).fill({ ownerId: bob.uid }),
    invites: Array(3).fill({ inviterId: bob.uid }),
    places: [{ name: "Work" }],
    placeAlerts: [{ memberId: carol.uid }],
    placeAlertsAboutMe: [{ ownerId: alice.uid }],
    presence: [{ placeName: "Home", inside: true }],
    alertEvents: [{ type: "accepted" }, { type: "sos" }],
  });
});

test("the export has no coordinates of other people or their places", async () => {
  expect(JSON.stringify(await carol.call("exportUserData"))).not.toContain('"lat"');
});
