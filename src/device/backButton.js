import { BackHandler } from "react-native";

/** Calls `onPress` in place of Android's default back action. Returns the unsubscribe function. */
export function subscribeToPresses(onPress) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
