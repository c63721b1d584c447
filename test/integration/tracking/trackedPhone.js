import { randomUUID } from "node:crypto";
import { deleteApp } from "firebase/app";
import { signInWithEmailAndPassword } from "firebase/auth";
import { connectFirestoreEmulator, doc, getDoc } from "firebase/firestore/lite";
import { createEmulatorClients, LOOPBACK_HOST } from "../../../dev/emulatorClients.js";
import { createTracker } from "../../../src/tracking/createTracker.js";
import {
  connectUsers,
  createTestUser,
  disposeTestUsers,
  waitUntil,
} from "../../support/emulator.js";
import { createFakeDevice } from "../../support/fakeDevice.js";
import { createPosition } from "../../support/testPositions.js";
import { startFaultProxy } from "./faultProxy.js";

const phones = [];

export const hasUploaded = ({ lastUploadAtMs }) => lastUploadAtMs !== null;

export async function createConnectedUsers() {
  const [sharer, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  await connectUsers(sharer, viewer);
  return { sharer, viewer };
}

/**
 * Starts the real tracker for `user`, with its writes going through a fault proxy. The device has
 * no position until `moveTo`, so a test's first upload is not throttled.
 */
export async function startPhone(user, deviceOptions) {
  const proxy = await startFaultProxy();
  const firebase = createEmulatorClients({ appName: randomUUID() });
  connectFirestoreEmulator(firebase.liteFirestore, LOOPBACK_HOST, proxy.port);
  await signInWithEmailAndPassword(firebase.auth, user.email, user.password);

  const device = createFakeDevice({ position: null, ...deviceOptions });
  const getNotificationText = () => ({ title: "Sharing", body: "" });
  const tracker = createTracker({ firebase, device, getNotificationText });
  const phone = {
    ...device.controls,
    storage: device.storage,
    firebase,
    proxy,
    tracker,
    moveTo: (northM) => tracker.handleBackgroundPositions([createPosition(northM, Date.now())]),
    waitForStore: (predicate) => waitUntil(() => predicate(tracker.store.getState())),
    /** Like `moveTo`, but waits for the phone's first successful upload. */
    async uploadFirstPosition(northM) {
      await phone.moveTo(northM);
      await phone.waitForStore(hasUploaded);
    },
  };
  phones.push(phone);
  await tracker.start(user.uid);
  await phone.waitForStore(({ share }) => share);
  return phone;
}

export async function startSharingPhone({ sharer, viewer }) {
  const phone = await startPhone(sharer);
  await phone.tracker.activateSharing({ viewerIds: [viewer.uid] });
  return phone;
}

export async function disposePhones() {
  for (const { tracker, firebase, proxy } of phones.splice(0)) {
    await tracker.stop();
    await deleteApp(firebase.app);
    await proxy.close();
  }
  await disposeTestUsers();
}

/** Reads the sharer's fix as the viewer, under the rules. */
export async function readFixAsViewer({ sharer, viewer }) {
  return (await getDoc(doc(viewer.firebase.liteFirestore, "locationFixes", sharer.uid))).data();
}
