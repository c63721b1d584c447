import {
  createFamily,
  createLinkInvite,
  createUsers,
  reportFix,
  updateDocument,
  watchPlace,
} from "../support/backend.js";

/**
 * Like `createFamily`, but Bob has a document in every collection, and his uid is in every kind of
 * other users' data.
 */
export async function createFamilyWithActivity() {
  const [alice, bob, carol] = await createFamily();
  const [dave, erin] = await createUsers("Dave", "Erin");
  await watchPlace(alice, bob);
  await watchPlace(bob, carol, { placeId: "work", name: "Work", lat: 10, lng: 10 });
  await reportFix(bob, 500);
  await reportFix(bob, 50);
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone" });
  await carol.call("startSos", { sosId: "sos2", deviceId: "phone" });
  await bob.call("acknowledgeSos", { memberId: carol.uid });
  await dave.call("previewInvite", { code: await createLinkInvite(bob) });
  await bob.call("previewInvite", { code: await createLinkInvite(erin) });
  await updateDocument(`shares/${erin.uid}`, {
    viewerIds: [bob.uid],
    sosExcludedUserIds: [bob.uid],
  });
  return [alice, bob, carol];
}
