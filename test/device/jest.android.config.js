import { createExpoProject } from "../support/createExpoProject.js";

export default createExpoProject("device", "android");
