import { installFakeBackend } from "../../support/fakeBackend.js";
import { createRuntime } from "../../../src/createRuntime.js";
import { startAppLifecycle } from "../../../src/state/appLifecycle.js";
import { createFakeDevice } from "../../support/fakeDevice.js";
import { NOW_MS } from "../../support/records.js";

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the app's stores and listeners, with no React tree and the fake clock at `nowMs`. */
export async function startAppState({ records, nowMs = NOW_MS, ...deviceState } = {}) {
  jest.useFakeTimers({ now: nowMs });
  const backend = installFakeBackend(records);
  const device = createFakeDevice(deviceState);
  const runtime = createRuntime({ device, firebase: {} });
  const stopLifecycle = startAppLifecycle(runtime);
  await advanceTime();
  return {
    ...device.controls,
    backend,
    storage: device.storage,
    stopLifecycle,
    getAppState: runtime.appStore.getState,
    getSessionState: () => runtime.appStore.getState().session.store.getState(),
  };
}
