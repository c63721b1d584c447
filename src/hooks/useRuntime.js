import { useContext } from "react";
import { useStore } from "zustand";
import { RuntimeContext } from "../context/RuntimeContext.js";

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useAppStore(selector) {
  return useStore(useRuntime().appStore, selector);
}

export function useTrackerStore(selector) {
  return useStore(useRuntime().tracker.store, selector);
}

/** Returns a clock that advances while the app is in the foreground. */
export function useNowMs() {
  return useAppStore((state) => state.nowMs);
}

export function useIsOnline() {
  return useAppStore((state) => state.isOnline);
}
