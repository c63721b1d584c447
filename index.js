import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import App from "./App.js";
import { readEnvironment } from "./src/config/environment.js";
import { createRuntime } from "./src/createRuntime.js";
import { createAuthPersistence } from "./src/device/authPersistence.js";
import { createDeviceAdapters } from "./src/device/index.js";
import { defineLocationTasks } from "./src/device/locationTasks.js";
import { createPlacesIndex } from "./src/nearby/placesIndex.js";
import { createFirebaseClients } from "./src/services/firebaseClients.js";

const { firebaseOptions, linkBaseUrl } = readEnvironment();

const runtime = createRuntime({
  config: { linkBaseUrl, appVersion: Constants.expoConfig.version },
  device: createDeviceAdapters(),
  firebase: createFirebaseClients({
    options: firebaseOptions,
    authPersistence: createAuthPersistence(),
  }),
  placesIndex: createPlacesIndex(),
});

defineLocationTasks(runtime.tracker.handleBackgroundPositions);
registerRootComponent(() => <App runtime={runtime} />);
