import { readFileSync } from "node:fs";
import { readEnvironment } from "../../../src/config/environment.js";

// babel-preset-expo rewrites `process.env.EXPO_PUBLIC_...` to read this ES module.
jest.mock("expo/virtual/env", () => ({ env: {} }));

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project-id",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
  EXPO_PUBLIC_LINK_BASE_URL: " https://links.example.com/ ",
};

test("returns the Firebase options and the link base URL without its trailing slash", () => {
  expect(readEnvironment(VARIABLES)).toEqual({
    firebaseOptions: { apiKey: "api-key", projectId: "project-id", appId: "app-id" },
    linkBaseUrl: "https://links.example.com",
  });
});

test("names every missing or blank variable", () => {
  const variables = {
    ...VARIABLES,
    EXPO_PUBLIC_FIREBASE_API_KEY: " ",
    EXPO_PUBLIC_LINK_BASE_URL: undefined,
  };

  expect(() => readEnvironment(variables)).toThrow(
    "variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_LINK_BASE_URL.",
  );
});

test("refuses a link base URL that is not https", () => {
  const variables = { ...VARIABLES, EXPO_PUBLIC_LINK_BASE_URL: "links.example.com" };

  expect(() => readEnvironment(variables)).toThrow("must start with https://");
});

test(".env.example lists exactly the public variables that the app reads", () => {
  expect(readFileSync(".env.example", "utf8").match(/^EXPO_PUBLIC_\w+/gm)).toEqual(
    Object.keys(VARIABLES),
  );
});
