import { useIsOnline } from "../hooks/useRuntime.js";
import { useSession, useSessionStore } from "../hooks/useSession.js";
import LoadError from "./LoadError.js";
import SkeletonRows from "./SkeletonRows.js";

/** Renders `children` once the session slices `sliceNames` are known, or else why they are not. */
export default function SliceGate({ sliceNames, isCompact, children }) {
  const { restartListeners } = useSession();
  const isOnline = useIsOnline();
  const isLoaded = useSessionStore((state) => sliceNames.every((name) => state[name] !== null));
  const error = useSessionStore((state) =>
    sliceNames.map((name) => state.loadErrors[name]).find(Boolean),
  );

  if (error || (!isLoaded && !isOnline)) {
    return (
      <LoadError
        error={error ?? { code: "offline" }}
        onRetry={restartListeners}
        isCompact={isCompact}
      />
    );
  }
  return isLoaded ? children : <SkeletonRows />;
}
