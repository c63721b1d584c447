import { DEMO_PLACES } from "../../../dev/demo/geography.js";
import { uploadDemoFix } from "../../../dev/demo/seedDemoFamily.js";
import { startDemoMovement } from "../../../dev/demo/startDemoMovement.js";
import { getDistanceM } from "../../../functions/domain/geometry.js";
import { DEFAULT_PLACE_RADIUS_M } from "../../../functions/domain/limits.js";
import { MINUTE_MS } from "../../../functions/domain/time.js";

jest.mock("../../../dev/demo/seedDemoFamily.js", () => ({ uploadDemoFix: jest.fn() }));

const FAMILY = { maya: { name: "maya" }, leo: { name: "leo" } };

async function runMovementForOneMinute() {
  jest.useFakeTimers();
  const stopMovement = startDemoMovement(FAMILY);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  stopMovement();
  jest.useRealTimers();
}

afterEach(() => {
  uploadDemoFix.mockReset();
  jest.restoreAllMocks();
});

test("Maya is inside School after one minute", async () => {
  await runMovementForOneMinute();
  const [, coordinate] = uploadDemoFix.mock.calls.findLast(([member]) => member === FAMILY.maya);
  expect(getDistanceM(coordinate, DEMO_PLACES.school.coordinate)).toBeLessThan(
    DEFAULT_PLACE_RADIUS_M,
  );
});

test("refused uploads continue without a log message", async () => {
  const logError = jest.spyOn(console, "error");
  uploadDemoFix.mockRejectedValue({ code: "permission-denied" });
  await runMovementForOneMinute();
  expect(uploadDemoFix).toHaveBeenCalledTimes(8);
  expect(logError).not.toHaveBeenCalled();
});
