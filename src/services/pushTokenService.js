import { callFunction } from "./requests.js";

export function registerPushToken(firebase, token) {
  return callFunction(firebase, "registerPushToken", { token });
}

export function unregisterPushToken(firebase, token) {
  return callFunction(firebase, "unregisterPushToken", { token });
}
