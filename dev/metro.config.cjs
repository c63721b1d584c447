const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
// The app's source is in the parent directory.
config.watchFolders = [path.dirname(__dirname)];
// The preview map's vector tiles.
config.resolver.assetExts.push("mvt");

module.exports = config;
