import { advanceTime, startAppState } from "./stateFixture.js";
import { buildProfile } from "../../support/records.js";

const PUSH_TOKEN = "ios:phone";
const PROFILE = buildProfile({ pushTokens: [PUSH_TOKEN] });

let app;

const getCheckCount = () => app.backend.getRequests("verifySignIn").length;

beforeEach(async () => {
  app = await startAppState({ records: { profile: PROFILE } });
  app.getAppState().session.store.setState({ pushToken: PUSH_TOKEN });
  app.backend.services.verifySignIn.mockClear();
});

test("the sign-in is checked on resume", async () => {
  app.setForeground(false);
  app.setForeground(true);
  await advanceTime();
  expect(getCheckCount()).toBe(1);
});

test("the sign-in is checked when the profile loses this device's push token", () => {
  app.backend.setRecords({ profile: { ...PROFILE, pushTokens: [] } });
  expect(getCheckCount()).toBe(1);
});

test("the sign-in is not checked when another profile field changes", () => {
  app.backend.setRecords({ profile: { ...PROFILE, sharingEnabled: true } });
  expect(getCheckCount()).toBe(0);
});
