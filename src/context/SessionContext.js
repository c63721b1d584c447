import { createContext } from "react";

/** Provides the result of `openSession`, or null when signed out. */
export const SessionContext = createContext(null);
