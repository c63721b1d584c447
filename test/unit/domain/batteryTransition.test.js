import { getBatteryTransition } from "../../../functions/domain/batteryTransition.js";

test.each([
  ["11% is not low", false, { batteryPct: 11 }, false, null],
  ["10% alerts", false, { batteryPct: 10 }, true, "lowBattery"],
  ["0% alerts", false, { batteryPct: 0 }, true, "lowBattery"],
  ["10% while charging is not low", false, { batteryPct: 10, charging: true }, false, null],
  ["an unknown level changes nothing", true, {}, true, null],
  ["a second low fix does not alert", true, { batteryPct: 5 }, true, null],
  ["19% while charging is no recovery", true, { batteryPct: 19, charging: true }, true, null],
  ["20% is a recovery", true, { batteryPct: 20 }, false, null],
  ["an outdated fix changes nothing", false, { batteryPct: 5, recordedAtMs: 1 }, false, null],
])("%s", (title, wasLow, fixFields, isLow, expectedAlertType) => {
  const { battery, alert } = getBatteryTransition(
    { isLow: wasLow, changedAtMs: 1 },
    { recordedAtMs: 2, ...fixFields },
  );
  expect([battery.isLow, alert?.type ?? null]).toEqual([isLow, expectedAlertType]);
});
