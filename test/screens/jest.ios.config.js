import { createExpoProject } from "../support/createExpoProject.js";

export default {
  ...createExpoProject("screens", "ios"),
  setupFilesAfterEnv: ["<rootDir>/test/screens/support/setup.js"],
};
