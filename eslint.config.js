import expoConfig from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const toSourcePaths = (...directories) => directories.map((directory) => `./src/${directory}`);

const PRODUCTION_PATHS = ["./src", "./functions", "./App.js", "./index.js"];
const VIEW_PATHS = toSourcePaths("navigation", "screens", "components");
const REACT_PATHS = [...VIEW_PATHS, ...toSourcePaths("hooks", "context")];

// In each zone, files under `target` may not import from `from`.
const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ["./dev", "./test", "./bench", "./scripts"] },
  { target: "./functions", from: "./src" },
  { target: ["./src", "./functions/domain"], from: "./functions", except: ["./domain"] },
  { target: toSourcePaths("screens"), from: toSourcePaths("navigation") },
  { target: toSourcePaths("components"), from: toSourcePaths("navigation", "screens") },
  { target: toSourcePaths("hooks"), from: VIEW_PATHS },
  { target: toSourcePaths("state"), from: REACT_PATHS },
  { target: toSourcePaths("tracking"), from: [...REACT_PATHS, "./src/state"] },
  {
    target: toSourcePaths("services", "device", "nearby", "i18n", "theme", "utils"),
    from: [...REACT_PATHS, ...toSourcePaths("state", "tracking")],
  },
  {
    target: [
      "./App.js",
      ...REACT_PATHS,
      ...toSourcePaths("state", "tracking", "services", "utils"),
    ],
    from: "./src/device",
    message: "Adapters arrive as arguments or through RuntimeContext.",
  },
];

const VISIBLE_TEXT_PROPS = [
  "label",
  "title",
  "subtitle",
  "message",
  "note",
  "hint",
  "placeholder",
  "aria-label",
  "accessibilityLabel",
  "accessibilityHint",
];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "screenshots/", "test-results/"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["*.config.js", "{bench,dev,functions,scripts,test}/**"],
    languageOptions: { globals: globals.node },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ["scripts/screenshots/**", "test/browser/**"], rules: { "no-empty-pattern": "off" } },
  // Deployment uploads only functions/, so it must declare each package that it imports.
  { files: ["functions/**"], rules: { "import/no-extraneous-dependencies": "error" } },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["src/**"],
    ignores: ["src/{services,device}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { group: ["firebase/*"], message: "Firebase access belongs in src/services." },
          ],
        },
      ],
    },
  },
  {
    files: ["src/{components,navigation,screens}/**"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": ["error", { mode: "jsx-text-only" }],
      "no-restricted-syntax": [
        "error",
        {
          selector: `JSXAttribute[name.name=/^(${VISIBLE_TEXT_PROPS.join("|")})$/] > Literal`,
          message: "Text that users see must come from t().",
        },
      ],
    },
  },
]);
