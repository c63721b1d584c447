import { isAvailableAsync, sendSMSAsync } from "expo-sms";

/** Opens the SMS composer. Android always reports "unknown". */
export async function composeMessage(phoneE164, message) {
  if (!(await isAvailableAsync())) return "unavailable";
  try {
    const { result } = await sendSMSAsync(phoneE164, message);
    return result === "cancelled" ? "dismissed" : result;
  } catch {
    // Android throws on a device that has telephony but no messaging app.
    return "unavailable";
  }
}
