import { defineConfig } from "@playwright/test";
import { OFFLINE_ENVIRONMENT } from "./dev/offlineEnvironment.js";
import { getLaunchOptions } from "./test/browser/support/chromium.js";

const STATIC_PREVIEW_PORT = 8090;
// For example PREVIEW_URL=http://127.0.0.1:8081 while `npm run dev` is running.
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`;

const staticPreviewServer = {
  cwd: "dev",
  command: `npx expo export --platform web && node ../test/browser/support/servePreview.js ${STATIC_PREVIEW_PORT}`,
  url: baseURL,
  env: OFFLINE_ENVIRONMENT,
  timeout: 600_000,
};

export default defineConfig({
  testDir: "test/browser",
  testMatch: "**/*.spec.js",
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // In the Firestore emulator a transaction's query locks its whole collection, so parallel tests
  // would block each other's writes.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
  webServer: runningPreviewUrl ? undefined : staticPreviewServer,
});
