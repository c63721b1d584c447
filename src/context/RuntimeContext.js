import { createContext } from "react";

/** Provides the result of `createRuntime`. */
export const RuntimeContext = createContext(null);
