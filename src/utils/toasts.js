import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

function showAnnouncedToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message) {
  showAnnouncedToast("success", message);
}

export function showErrorToast(message) {
  showAnnouncedToast("error", message);
}
