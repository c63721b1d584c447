import { useTranslation } from "react-i18next";
import { useIsOnline } from "../hooks/useRuntime.js";
import { useSession, useSessionStore } from "../hooks/useSession.js";
import { getErrorMessage } from "../i18n/errorMessages.js";
import Button from "./Button.js";
import LoadError from "./LoadError.js";
import Notice from "./Notice.js";
import SkeletonRows from "./SkeletonRows.js";

/** Renders `children` once the session slices `sliceNames` are known, or else why they are not. */
export default function SliceGate({ sliceNames, isCompact, children }) {
  const { t } = useTranslation();
  const { restartListeners } = useSession();
  const isOnline = useIsOnline();
  const isLoaded = useSessionStore((state) => sliceNames.every((name) => state[name] !== null));
  const error = useSessionStore((state) =>
    sliceNames.map((name) => state.loadErrors[name]).find(Boolean),
  );

  if (isLoaded) {
    return (
      <>
        {error && (
          <Notice title={t("common.updateFailed")} message={getErrorMessage(t, error)}>
            <Button label={t("common.retry")} variant="card" isCompact onPress={restartListeners} />
          </Notice>
        )}
        {children}
      </>
    );
  }
  if (!error && isOnline) return <SkeletonRows />;
  return (
    <LoadError
      error={error ?? { code: "offline" }}
      onRetry={restartListeners}
      isCompact={isCompact}
    />
  );
}
