import { deleteApp } from "firebase/app";
import { DEFAULT_PLACE_RADIUS_M } from "../../functions/domain/limits.js";
import { MINUTE_MS } from "../../functions/domain/time.js";
import { createAuthUser } from "../../src/services/authService.js";
import { renameConnection } from "../../src/services/connectionService.js";
import { uploadFix } from "../../src/services/fixService.js";
import { acceptInvite, createInvite, previewInvite } from "../../src/services/inviteService.js";
import { createPlaceId, savePlace, setPlaceAlert } from "../../src/services/placeService.js";
import { callFunction } from "../../src/services/requests.js";
import { activateShare, pauseShare } from "../../src/services/shareService.js";
import { AVATAR_COLORS, getAvatarColor } from "../../src/theme/colors.js";
import { createEmulatorClients } from "../emulatorClients.js";
import { COLE_VALLEY, DEMO_PLACES, PARK_ROUTE, SCHOOL_ROUTE } from "./geography.js";
import { getDemoLogins } from "./logins.js";

const DEVICE_ID = "demo-phone";
const AVATAR_INDEX_BY_NAME = { maya: 0, leo: 1, grandma: 2, dad: 3, sam: 4, ana: 5, noor: 4 };
const BATTERY_PCT_BY_NAME = { maya: 82, leo: 9, grandma: 55 };

/** Uploads a fix as `member`'s phone would, so the rules and triggers apply. */
export function uploadDemoFix(member, { lat, lng }, ageMs = 0) {
  return uploadFix(member.firebase, member.uid, {
    deviceId: DEVICE_ID,
    lat,
    lng,
    accuracyM: 12,
    batteryPct: BATTERY_PCT_BY_NAME[member.name],
    charging: false,
    recordedAtMs: Date.now() - ageMs,
  });
}

// The avatar color derives from the random uid, so this repeats until the uid gives `avatarColor`.
async function createUserWithAvatarColor(firebase, login, avatarColor) {
  const { user } = await createAuthUser(firebase, login);
  if (getAvatarColor(user.uid) === avatarColor) return user;
  await user.delete();
  return createUserWithAvatarColor(firebase, login, avatarColor);
}

async function createMember(name, login) {
  const avatarColor = AVATAR_COLORS[AVATAR_INDEX_BY_NAME[name]];
  const firebase = createEmulatorClients({ appName: login.email });
  const user = await createUserWithAvatarColor(firebase, login, avatarColor);
  const call = (functionName, input) => callFunction(firebase, functionName, input);
  await call("createProfile", { displayName: login.displayName, language: "en" });
  return { ...login, name, uid: user.uid, firebase, call };
}

async function connectMembers(inviter, invitee) {
  const { code } = await createInvite(inviter.firebase);
  await acceptInvite(invitee.firebase, { code, shouldShareLocation: true });
}

async function addPlace({ firebase }, { name, address, coordinate }, watchedMembers) {
  const placeId = createPlaceId(firebase);
  await savePlace(firebase, {
    placeId,
    name,
    address,
    ...coordinate,
    radiusM: DEFAULT_PLACE_RADIUS_M,
  });
  for (const { uid } of watchedMembers) {
    await setPlaceAlert(firebase, { placeId, memberId: uid, onArrive: true, onLeave: true });
  }
}

async function seedCircle({ ana, maya, leo, grandma, dad, sam }) {
  for (const member of [dad, grandma, leo, maya]) await connectMembers(ana, member);
  for (const [nickname, member] of Object.entries({
    Maya: maya,
    Leo: leo,
    Grandma: grandma,
    Dad: dad,
  })) {
    await renameConnection(ana.firebase, `${ana.uid}_${member.uid}`, nickname);
  }
  for (const { firebase, uid } of [maya, leo, grandma]) {
    await activateShare(firebase, uid, { deviceId: DEVICE_ID, viewerIds: [ana.uid] });
  }
  await pauseShare(dad.firebase, dad.uid);

  const { code } = await createInvite(sam.firebase);
  await previewInvite(ana.firebase, code);
  await createInvite(ana.firebase, "+14155550132");
  await createInvite(ana.firebase);
}

async function seedPlaces({ ana, maya, leo, dad }) {
  await addPlace(ana, DEMO_PLACES.home, [maya, leo, dad]);
  await addPlace(ana, DEMO_PLACES.school, [maya]);
  await addPlace(ana, DEMO_PLACES.work, [dad]);
  await addPlace(dad, DEMO_PLACES.home, [ana]);
  await addPlace(dad, DEMO_PLACES.work, [ana]);
}

async function seedFixes({ maya, leo, grandma }) {
  await uploadDemoFix(maya, DEMO_PLACES.home.coordinate);
  await uploadDemoFix(grandma, COLE_VALLEY, 48 * MINUTE_MS);
  await uploadDemoFix(leo, PARK_ROUTE[0]);
  await uploadDemoFix(maya, SCHOOL_ROUTE[0]);
}

/**
 * Creates the demo family through the app's own services. A unique `emailSuffix` gives a separate
 * family. Returns `{ uid, email, password, displayName, firebase, call }` for each login's name.
 */
export async function seedDemoFamily(emailSuffix = "") {
  // Calls are sequential because the emulator starts a process for each concurrent one.
  const family = {};
  for (const [name, login] of Object.entries(getDemoLogins(emailSuffix))) {
    family[name] = await createMember(name, login);
  }
  await seedCircle(family);
  await seedPlaces(family);
  await seedFixes(family);
  return family;
}

/** Closes the clients of `family`. Its accounts remain in the emulators. */
export async function closeDemoFamily(family) {
  await Promise.all(Object.values(family).map(({ firebase }) => deleteApp(firebase.app)));
}
