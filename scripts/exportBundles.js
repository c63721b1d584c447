// Checks that the production entry point compiles for both phones. The output is not for release.
import { spawnSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { OFFLINE_ENVIRONMENT } from "../dev/offlineEnvironment.js";
import { loadEncodedBands } from "../src/nearby/dataset.js";
import { exitWithError } from "./exitWithError.js";
import { findDevelopmentSources } from "./findDevelopmentSources.js";

const OUTPUT_DIRECTORY = "dist";
// Metro caches inlined environment values in TMPDIR, and no other build may find the placeholders.
const CACHE_DIRECTORY = path.resolve("node_modules/.cache/export-bundles");
const PLACEHOLDER_ENVIRONMENT = {
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_FIREBASE_API_KEY: "placeholder",
  EXPO_PUBLIC_FIREBASE_APP_ID: "placeholder",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-placeholder",
  EXPO_PUBLIC_LINK_BASE_URL: "https://links.example.com",
};

function exportBundles() {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const args = ["expo", "export", "--platform=ios", "--platform=android", "--source-maps"];
  const { status } = spawnSync("npx", [...args, `--output-dir=${OUTPUT_DIRECTORY}`], {
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      ...PLACEHOLDER_ENVIRONMENT,
      TMPDIR: CACHE_DIRECTORY,
    },
    stdio: "inherit",
  });
  if (status !== 0) exitWithError(`expo export exited with status ${status}.`);
}

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function formatSize(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

exportBundles();
const datasetBytes = Object.values(loadEncodedBands()).join("").length;
for (const [platform, { bundle }] of Object.entries(readOutputJson("metadata.json").fileMetadata)) {
  const developmentSources = findDevelopmentSources(readOutputJson(`${bundle}.map`).sources);
  if (developmentSources.length > 0) {
    exitWithError(`The ${platform} bundle contains ${developmentSources.join(", ")}.`);
  }
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(
    `${platform}: ${formatSize(size)} of Hermes bytecode, ${formatSize(size - datasetBytes)} without the Nearby dataset`,
  );
}
