import { createRuntime } from "../src/createRuntime.js";
import { createPlacesIndex } from "../src/nearby/placesIndex.js";
import { createEmulatorClients, getEmulatorLinkBaseUrl } from "./emulatorClients.js";

/** Returns the app's `runtime`, connected to the emulators on `host`. */
export function createDevRuntime({ device, authPersistence, host }) {
  const firebase = createEmulatorClients({ host, authPersistence });
  const config = { linkBaseUrl: getEmulatorLinkBaseUrl(host), appVersion: "dev" };
  return createRuntime({ config, device, firebase, placesIndex: createPlacesIndex() });
}
