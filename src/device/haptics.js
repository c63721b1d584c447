import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import { logError } from "../utils/logError.js";

export function playSelection() {
  return selectionAsync().catch(logError);
}

export function playImpact() {
  return impactAsync(ImpactFeedbackStyle.Medium).catch(logError);
}

export function playSuccess() {
  return notificationAsync(NotificationFeedbackType.Success).catch(logError);
}
