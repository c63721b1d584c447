import { useState } from "react";
import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import SliceGate from "../../components/SliceGate.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import SosProgress from "./SosProgress.js";
import SosTrigger from "./SosTrigger.js";

export default function SosScreen() {
  const { t } = useTranslation();
  const { status, hasFailedAttempt } = useTrackerStore((state) => state.sos);
  // Scrolling would cancel the hold of an unsteady finger.
  const [isHolding, setIsHolding] = useState(false);
  const isRefused = status === "idle" && hasFailedAttempt;
  useAnnouncement(isRefused && t("sos.notSent"));

  return (
    <Page
      isScrollEnabled={!isHolding}
      footer={<Notice title={t("sos.disclaimer.title")} message={t("sos.disclaimer.message")} />}
    >
      {status === "cancelling" && (
        <Notice title={t("sos.cancelling.title")} message={t("sos.cancelling.message")} />
      )}
      {isRefused && (
        <Notice tone="danger" title={t("sos.notSent")} message={t("sos.notSentMessage")} />
      )}
      {status === "idle" || status === "cancelling" ? (
        <SliceGate sliceNames={["connections"]}>
          <SosTrigger onHoldChange={setIsHolding} />
        </SliceGate>
      ) : (
        <SosProgress />
      )}
    </Page>
  );
}
