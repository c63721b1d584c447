import { registerRootComponent } from "expo";
import App from "../App.js";
import { createAuthPersistence } from "../src/device/authPersistence.js";
import { createDeviceAdapters } from "../src/device/index.js";
import { defineLocationTasks } from "../src/device/locationTasks.js";
import { createDevRuntime } from "./createDevRuntime.js";

const runtime = createDevRuntime({
  device: createDeviceAdapters(),
  authPersistence: createAuthPersistence(),
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST,
});

defineLocationTasks(runtime.tracker.handleBackgroundPositions);
registerRootComponent(() => <App runtime={runtime} />);
