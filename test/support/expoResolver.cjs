const resolveForReactNative = require("@react-native/jest-preset/jest/resolver.js");

// The "react-native" exports of these packages are ES modules, so Jest loads their Node builds.
const NODE_BUILD_PATTERN = /^(firebase|@firebase|firebase-admin|lucide-react-native)(\/|$)/;

module.exports = function resolveModule(request, options) {
  return NODE_BUILD_PATTERN.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ["node", "require", "default"] })
    : resolveForReactNative(request, options);
};
