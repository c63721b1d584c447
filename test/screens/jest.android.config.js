import { createExpoProject } from "../support/createExpoProject.js";

export default {
  ...createExpoProject("screens", "android"),
  setupFilesAfterEnv: ["<rootDir>/test/screens/support/setup.js"],
};
