import { APPLICATION_ID } from "../domain/appIdentity.js";

const RELAY_TIMEOUT_MS = 5000;

// APNs reasons and FCM messages that mean the token will not work again.
const INVALID_TOKEN_ERROR =
  /BadDeviceToken|unregistered|ExpiredToken|not.?registered|entity was not found|not a valid FCM registration token/i;

function buildIosFields(isSos) {
  return {
    platform: 1,
    topic: APPLICATION_ID,
    push_type: "alert",
    sound: "default",
    interruption_level: isSos ? "time-sensitive" : "active",
  };
}

function buildAndroidFields(isSos) {
  return {
    platform: 2,
    android: { priority: "high", notification: { channel_id: isSos ? "sos" : "alerts" } },
  };
}

function getNativeToken(token) {
  return token.slice(token.indexOf(":") + 1);
}

function buildNotifications(tokens, { title, body, data }) {
  const isSos = data.type === "sos";
  const fieldsByPrefix = { "ios:": buildIosFields(isSos), "android:": buildAndroidFields(isSos) };
  return Object.entries(fieldsByPrefix)
    .map(([prefix, platformFields]) => ({
      ...platformFields,
      tokens: tokens.filter((token) => token.startsWith(prefix)).map(getNativeToken),
      title,
      message: body,
      priority: "high",
      // expo-notifications reads the app's data from a `body` key on both platforms.
      data: { body: data },
    }))
    .filter((notification) => notification.tokens.length > 0);
}

function findInvalidTokens(tokens, logs) {
  const nativeTokens = logs
    .filter(({ type, error }) => type === "failed-push" && INVALID_TOKEN_ERROR.test(error))
    .map(({ token }) => token);
  return tokens.filter((token) => nativeTokens.includes(getNativeToken(token)));
}

/**
 * Returns the PushGateway that posts to a relay in gorush's JSON format. `url` (the full address of
 * the push endpoint) and `secret` are Firebase parameters, whose values exist only at run time.
 */
export function createRelayPushGateway({ url, secret, timeoutMs = RELAY_TIMEOUT_MS }) {
  return {
    secrets: [secret],

    async send(tokens, payload) {
      const response = await fetch(url.value(), {
        method: "POST",
        headers: { Authorization: `Bearer ${secret.value()}`, "Content-Type": "application/json" },
        body: JSON.stringify({ notifications: buildNotifications(tokens, payload) }),
        redirect: "error",
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        const error = new Error(`Push relay responded with status=${response.status}`);
        throw Object.assign(error, { code: response.status });
      }
      const { logs } = await response.json();
      return { invalidTokens: findInvalidTokens(tokens, logs ?? []) };
    },
  };
}
