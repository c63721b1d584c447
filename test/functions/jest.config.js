import { createNodeProject } from "../support/createNodeProject.js";

export default createNodeProject("functions");
