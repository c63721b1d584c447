import { defineTask } from "expo-task-manager";
import { toPosition } from "./coordinates.js";

// The OS stores these names. Renaming one ends background sharing on updated installations.
export const LOCATION_TASK_NAMES = { sharing: "location-sharing", sos: "location-sos" };

/**
 * Call this at the entry module's top level: a task that fires undefined is unregistered.
 * `handlePositions` receives an empty list when the OS reports an error.
 */
export function defineLocationTasks(handlePositions) {
  for (const taskName of Object.values(LOCATION_TASK_NAMES)) {
    defineTask(taskName, ({ data, error }) =>
      handlePositions(error ? [] : data.locations.map(toPosition)),
    );
  }
}
