/** Returns the Jest project that runs `test/<layerName>` with jest-expo's `platform` preset. */
export function createExpoProject(layerName, platform) {
  return {
    displayName: `${layerName}-${platform}`,
    rootDir: "../..",
    roots: [`<rootDir>/test/${layerName}`],
    preset: `jest-expo/${platform}`,
    resolver: "<rootDir>/test/support/expoResolver.cjs",
    setupFiles: ["<rootDir>/test/support/disableMetadataServer.js"],
  };
}
