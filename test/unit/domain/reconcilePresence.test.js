import { UNKNOWN_PLACE_STATE } from "../../../functions/domain/placeTransition.js";
import { EMPTY_PRESENCE, reconcilePresence } from "../../../functions/domain/presence.js";

const NOW_MS = 1000;
const SHARE = {
  state: "active",
  viewerIds: ["mom"],
  reportingDeviceId: "phone",
  expiresAtMs: null,
};
const PRESENCE = {
  ...EMPTY_PRESENCE,
  deviceId: "phone",
  places: { home: { ...UNKNOWN_PLACE_STATE, ownerId: "mom", inside: true, isSuspended: false } },
};

function getReconciledInside({ presence, share }) {
  const { places } = reconcilePresence(
    { ...PRESENCE, ...presence },
    { ...SHARE, ...share },
    NOW_MS,
  );
  return places.home.inside;
}

test("an entry is kept if the Share was extended 1 ms before its expiry", () => {
  expect(getReconciledInside({ presence: { shareExpiresAtMs: NOW_MS + 1 } })).toBe(true);
});

test.each([
  ["the Share expired before it was activated again", { presence: { shareExpiresAtMs: NOW_MS } }],
  ["its owner is not a viewer", { share: { viewerIds: [] } }],
  ["the reporting device changed", { share: { reportingDeviceId: "tablet" } }],
])("an entry is reset if %s", (description, overrides) => {
  expect(getReconciledInside(overrides)).toBeNull();
});
