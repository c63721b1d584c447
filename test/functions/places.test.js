import {
  createFamily,
  findPathsContaining,
  getOutcome,
  getSortedOutcomes,
  HOME,
  listRecords,
  readRecord,
  repeatAction,
  setUpBackend,
  watchPlace,
} from "../support/backend.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

function savePlace(fields) {
  return alice.call("savePlace", { ...HOME, ...fields });
}

test("savePlace stores a normalized Place for its owner", async () => {
  await savePlace({ name: " Mum's  & Dad's ", address: " " });
  expect(await readRecord("places/home")).toMatchObject({
    ownerId: alice.uid,
    name: "Mum's & Dad's",
    lat: 40,
    lng: -75,
    radiusM: 150,
    address: null,
  });
});

test("savePlace wraps longitude -367.8 to -7.8", async () => {
  await savePlace({ lng: -367.8 });
  expect((await readRecord("places/home")).lng).toBeCloseTo(-7.8, 9);
});

test("concurrent calls cannot exceed 20 places", async () => {
  await repeatAction(19, (index) => savePlace({ placeId: `place${index}` }));
  const outcomes = await getSortedOutcomes([
    savePlace({ placeId: "school" }),
    savePlace({ placeId: "work" }),
  ]);
  expect(outcomes).toEqual(["ok", "place-limit-exceeded"]);
});

test("a place can be edited at the limit", async () => {
  await repeatAction(20, (index) => savePlace({ placeId: `place${index}` }));
  expect(await getOutcome(savePlace({ placeId: "place0", name: "Work" }))).toBe("ok");
});

test("an edit reaches the PlaceAlert that the member reads, which has no coordinates", async () => {
  await watchPlace(alice, bob);
  await savePlace({ name: "Cabin", address: "1 Lake Rd" });
  expect(await listRecords("placeAlerts")).toEqual([
    {
      id: `home_${bob.uid}`,
      placeId: "home",
      ownerId: alice.uid,
      memberId: bob.uid,
      onArrive: true,
      onLeave: true,
      placeName: "Cabin",
      placeAddress: "1 Lake Rd",
    },
  ]);
});

test("deletePlace removes the alerts and Presence of every watched member", async () => {
  await watchPlace(bob, alice, { placeId: "boathouse" });
  await watchPlace(bob, carol, { placeId: "boathouse" });
  await bob.call("deletePlace", { placeId: "boathouse" });
  expect(await findPathsContaining("boathouse")).toEqual([]);
});

test("switching both directions off removes the alert and its Presence", async () => {
  await watchPlace(alice, bob, { placeId: "boathouse" });
  await alice.call("setPlaceAlert", {
    placeId: "boathouse",
    memberId: bob.uid,
    onArrive: false,
    onLeave: false,
  });
  expect(await findPathsContaining("boathouse")).toEqual(["places/boathouse"]);
});
