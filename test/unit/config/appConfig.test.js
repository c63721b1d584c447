import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { SUPPORTED_LANGUAGES } from "../../../functions/domain/languages.js";

const PURPOSE_STRING_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
];

let config, infoPlist, entitlements, manifest, application;

beforeAll(() => {
  const commandArguments = [
    require.resolve("expo/bin/cli"),
    "config",
    "--type",
    "introspect",
    "--json",
  ];
  const env = {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DOTENV: "1",
    EXPO_PUBLIC_LINK_BASE_URL: "https://links.example.com",
    GOOGLE_MAPS_ANDROID_API_KEY: "maps-key",
    GOOGLE_SERVICES_FILE: "./google-services.json",
  };
  config = JSON.parse(execFileSync(process.execPath, commandArguments, { env, encoding: "utf8" }));
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

function readPurposeStrings(language) {
  return JSON.parse(readFileSync(`assets/locales/${language}.json`, "utf8")).ios;
}

describe("iOS", () => {
  test("declares purpose strings only for location and the camera", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual(PURPOSE_STRING_KEYS);
  });

  test("the default purpose strings are the English ones", () => {
    expect(infoPlist).toMatchObject(readPurposeStrings("en"));
  });

  test.each(SUPPORTED_LANGUAGES)("has every purpose string in %s", (language) => {
    expect(Object.values(config.locales)).toContain(`./assets/locales/${language}.json`);
    expect(Object.keys(readPurposeStrings(language)).sort()).toEqual(PURPOSE_STRING_KEYS);
  });

  test("location is the only background mode", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  test("has entitlements only for push, time-sensitive SOS and invite links", () => {
    expect(entitlements).toEqual({
      "aps-environment": "development",
      "com.apple.developer.usernotifications.time-sensitive": true,
      "com.apple.developer.associated-domains": ["applinks:links.example.com"],
    });
  });

  test("does not allow unencrypted internet connections", () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("does not reset the layout direction from the device language at launch", () => {
    expect(infoPlist).not.toHaveProperty("ExpoLocalization_supportsRTL");
  });
});

describe("Android", () => {
  test("declares exactly the permissions in use", () => {
    const permissions = manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("keeps stored locations out of backups and device transfers", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  test("allows a right-to-left layout", () => {
    expect(application.$["android:supportsRtl"]).toBe("true");
  });

  test("verifies invite links on the link domain", () => {
    const filter = application.activity[0]["intent-filter"].find(
      ({ $: attributes }) => attributes?.["android:autoVerify"],
    );

    expect(filter.data[0].$).toEqual({
      "android:scheme": "https",
      "android:host": "links.example.com",
      "android:pathPrefix": "/i/",
    });
  });

  test("takes the Maps key and the google-services file from the environment", () => {
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" },
    });
    expect(config.android.googleServicesFile).toBe("./google-services.json");
  });
});

test("every asset that app.json names exists", () => {
  const paths = readFileSync("app.json", "utf8").match(/\.\/assets\/[^"]+/g);

  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});
