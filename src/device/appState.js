import { AppState } from "react-native";
import { skipRepeatedValues } from "./skipRepeatedValues.js";

// iOS is "inactive" behind a permission dialog or the app switcher, while the app is still visible.
function isForegroundState(state) {
  return state === "active" || state === "inactive";
}

export function isForeground() {
  return isForegroundState(AppState.currentState);
}

export function subscribeToForeground(onChange) {
  const handleValue = skipRepeatedValues(onChange, isForeground());
  const subscription = AppState.addEventListener("change", (state) =>
    handleValue(isForegroundState(state)),
  );
  return () => subscription.remove();
}
