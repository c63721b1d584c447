// Expo inlines only literal `process.env.EXPO_PUBLIC_...` expressions, so each is written out.
function readVariables() {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_LINK_BASE_URL: process.env.EXPO_PUBLIC_LINK_BASE_URL,
  };
}

/** Returns `{ firebaseOptions, linkBaseUrl }`. Throws an error that names every missing value. */
export function readEnvironment(variables = readVariables()) {
  const getValue = (name) => variables[name]?.trim();
  const missingNames = Object.keys(readVariables()).filter((name) => !getValue(name));
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(", ")}. See .env.example.`);
  }

  const linkBaseUrl = getValue("EXPO_PUBLIC_LINK_BASE_URL").replace(/\/+$/, "");
  if (!linkBaseUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_LINK_BASE_URL must start with https://, but is "${linkBaseUrl}"`);
  }
  return {
    firebaseOptions: {
      apiKey: getValue("EXPO_PUBLIC_FIREBASE_API_KEY"),
      projectId: getValue("EXPO_PUBLIC_FIREBASE_PROJECT_ID"),
      appId: getValue("EXPO_PUBLIC_FIREBASE_APP_ID"),
    },
    linkBaseUrl,
  };
}
