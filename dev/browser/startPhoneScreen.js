import { registerRootComponent } from "expo";
import { browserSessionPersistence } from "firebase/auth";
import { createRoot } from "react-dom/client";
import App from "../../App.js";
import { signInUser } from "../../src/services/authService.js";
import { createDevRuntime } from "../createDevRuntime.js";
import PhoneScreen from "./components/PhoneScreen.js";
import ControlPanel from "./panel/ControlPanel.js";
import { changeSystemSettings, emitPhoneEvent, phoneStore } from "./phoneStore.js";
import { browserDevice } from "./standIns/index.js";
import { runBackgroundLocationTask } from "./standIns/location.js";
import { blockRequestsWhileOffline } from "./standIns/network.js";

/** Runs the app with the browser stand-ins, and the control panel if the preview page embeds it. */
export function startPhoneScreen() {
  blockRequestsWhileOffline();
  const runtime = createDevRuntime({
    device: browserDevice,
    authPersistence: browserSessionPersistence,
  });
  runBackgroundLocationTask(runtime.tracker.handleBackgroundPositions);

  const { pendingLogin } = phoneStore.getState();
  if (pendingLogin) {
    phoneStore.setState({ pendingLogin: null });
    signInUser(runtime.firebase, pendingLogin);
  }

  registerRootComponent(() => (
    <PhoneScreen>
      <App runtime={runtime} />
    </PhoneScreen>
  ));

  const panelElement = window.parent.document.getElementById("control-panel");
  if (panelElement) createRoot(panelElement).render(<ControlPanel />);
  // Browser tests operate the phone through the same store and events as the panel.
  window.simulatedPhone = { phoneStore, changeSystemSettings, emitPhoneEvent };
}
