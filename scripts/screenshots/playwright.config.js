import { defineConfig } from "@playwright/test";
import browserTestConfig from "../../playwright.config.js";

const { webServer } = browserTestConfig;
const MAIN_SCENES = /@main/;

export default defineConfig({
  ...browserTestConfig,
  testDir: ".",
  testMatch: "*.scenes.js",
  outputDir: "../../screenshots/failures",
  timeout: 300_000,
  webServer: webServer && { ...webServer, cwd: "../../dev" },
  use: { ...browserTestConfig.use, viewport: { width: 390, height: 844 }, locale: "en-US" },
  projects: [
    { name: "light" },
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "narrow", grep: MAIN_SCENES, use: { viewport: { width: 320, height: 693 } } },
    { name: "german", grep: MAIN_SCENES, use: { locale: "de-DE" } },
    { name: "arabic", grep: MAIN_SCENES, use: { locale: "ar-EG" } },
  ],
});
