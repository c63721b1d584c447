/** Returns the Jest project that runs `test/<layerName>` in Node. */
export function createNodeProject(layerName) {
  return {
    displayName: layerName,
    rootDir: "../..",
    roots: [`<rootDir>/test/${layerName}`],
    testEnvironment: "node",
    setupFiles: ["<rootDir>/test/support/disableMetadataServer.js"],
  };
}
