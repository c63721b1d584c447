import { getEmulatorLinkBaseUrl } from "../../dev/emulatorClients.js";
import { test } from "./fixtures.js";

const PATHS_BY_PAGE = {
  invite: "i/K7QM4XPD",
  privacy: "privacy",
  deletion: "delete-account",
  "not-found": "i/invalid",
};

test("web pages", async ({ openScene }) => {
  const scene = await openScene({ expectedErrors: [/status of 404/] });
  for (const [pageName, path] of Object.entries(PATHS_BY_PAGE)) {
    await scene.page.goto(`${getEmulatorLinkBaseUrl()}/${path}`);
    await scene.captureScreen(`web-${pageName}`);
  }
});
