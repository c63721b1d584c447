import { defineSecret, defineString } from "firebase-functions/params";

// `firebase deploy` asks for each value that is not set yet.

const HTTPS_URL = /^https:\/\/\S+$/;

function defineSetting(name, description, validationRegex) {
  const validationErrorMessage = `${name} must match ${validationRegex}`;
  return defineString(name, {
    description,
    input: { text: { validationRegex, validationErrorMessage } },
  });
}

export const pushRelayUrl = defineSetting(
  "PUSH_RELAY_URL",
  "The push relay's endpoint, such as https://push.example.com/api/push",
  HTTPS_URL,
);

export const pushRelaySecret = defineSecret("PUSH_RELAY_SECRET");

const siteParameters = {
  appStoreUrl: defineSetting("APP_STORE_URL", "The app's App Store page", HTTPS_URL),
  playStoreUrl: defineSetting("PLAY_STORE_URL", "The app's Google Play page", HTTPS_URL),
  appleTeamId: defineSetting("APPLE_TEAM_ID", "The Apple Developer team id", /^[A-Z0-9]{10}$/),
  androidCertificateSha256: defineSetting(
    "ANDROID_CERTIFICATE_SHA256",
    "The SHA-256 fingerprint of the Android app signing certificate",
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
  ),
  supportEmail: defineSetting(
    "SUPPORT_EMAIL",
    "The address that receives privacy and deletion requests",
    /^[^\s@]+@[^\s@]+$/,
  ),
};

/** Returns the operator's values for the web pages. Parameters have values only at run time. */
export function getSiteSettings() {
  return Object.fromEntries(
    Object.entries(siteParameters).map(([name, parameter]) => [name, parameter.value()]),
  );
}
