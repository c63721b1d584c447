import { useContext } from "react";
import { useStore } from "zustand";
import { SessionContext } from "../context/SessionContext.js";

const NO_RECORDS = [];

export function useSession() {
  return useContext(SessionContext);
}

export function useSessionStore(selector) {
  return useStore(useSession().store, selector);
}

/** Returns the records of a list slice, or an empty array until it loads (see `SliceGate`). */
export function useRecords(sliceName) {
  return useSessionStore((state) => state[sliceName] ?? NO_RECORDS);
}
