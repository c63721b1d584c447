import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";
import "../../support/fakeBackend.js";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  // The library's mock omits the handle.
  default: ({ handleComponent: Handle, children }) => (
    <>
      <Handle />
      {children}
    </>
  ),
}));
// Reanimated's own mock lacks `useReducedMotion`, and compiles the whole library.
jest.mock("react-native-reanimated", () => ({
  createAnimatedComponent: (component) => component,
  Easing: {},
  ReduceMotion: {},
  useAnimatedProps: (getProps) => getProps(),
  useReducedMotion: () => false,
  useSharedValue: (value) => ({ get: () => value, set() {} }),
  withTiming: (value) => value,
}));
// No test inspects a drawing, and the shapes of icons would be most of each rendered tree.
jest.mock("react-native-svg", () => {
  const renderNothing = () => null;
  const names = "default Svg Circle Ellipse G Line Path Polygon Polyline Rect".split(" ");
  return { __esModule: true, ...Object.fromEntries(names.map((name) => [name, renderNothing])) };
});
jest.mock("react-native-qrcode-svg", () => "QRCode");

// React captures a stack for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Hermes lacks these constructors.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"]) {
  delete Intl[name];
}

const consoleMessages = [];
for (const method of ["error", "warn"]) {
  console[method] = (...args) => consoleMessages.push(format(...args));
}

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
