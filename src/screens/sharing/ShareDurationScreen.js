import { useState } from "react";
import SheetPage from "../../components/SheetPage.js";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime, useTrackerStore } from "../../hooks/useRuntime.js";
import { getShareExpiryMs } from "../../utils/shareDurations.js";
import DurationOptions from "./DurationOptions.js";

export default function ShareDurationScreen() {
  const { tracker } = useRuntime();
  const closeScreen = useCloseScreen();
  const expiresAtMs = useTrackerStore((state) => state.share?.expiresAtMs);
  const [requestedDuration, setRequestedDuration] = useState(null);

  const [saveDuration, isSaving] = useRequest(async (duration) => {
    setRequestedDuration(duration);
    if (duration) await tracker.setShareExpiry(getShareExpiryMs(duration, Date.now()));
    closeScreen();
  });

  return (
    <SheetPage>
      <DurationOptions
        duration={isSaving ? requestedDuration : null}
        currentExpiresAtMs={expiresAtMs}
        isBusy={isSaving}
        onSelect={saveDuration}
      />
    </SheetPage>
  );
}
