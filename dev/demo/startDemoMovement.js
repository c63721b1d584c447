import { SECOND_MS } from "../../functions/domain/time.js";
import { isPermissionDenied } from "../../src/utils/errors.js";
import { PARK_ROUTE, SCHOOL_ROUTE } from "./geography.js";
import { getRouteCoordinate } from "./routes.js";
import { uploadDemoFix } from "./seedDemoFamily.js";

const UPLOAD_INTERVAL_MS = 15 * SECOND_MS;
const CYCLING_STEP_M = 72;
const WALKING_STEP_M = 20;

async function moveMember(member, coordinate) {
  try {
    await uploadDemoFix(member, coordinate);
  } catch (error) {
    // The rules refuse the fix once someone signs in as this member and pauses or takes over.
    if (!isPermissionDenied(error))
      console.error(`Upload for ${member.email} failed: ${error.message}`);
  }
}

/** Moves Maya and Leo back and forth along their routes. Returns the stop function. */
export function startDemoMovement({ maya, leo }) {
  let stepCount = 0;
  const timer = setInterval(() => {
    stepCount += 1;
    moveMember(maya, getRouteCoordinate(SCHOOL_ROUTE, stepCount * CYCLING_STEP_M));
    moveMember(leo, getRouteCoordinate(PARK_ROUTE, stepCount * WALKING_STEP_M));
  }, UPLOAD_INTERVAL_MS);
  return () => clearInterval(timer);
}
