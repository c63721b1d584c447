import { useTranslation } from "react-i18next";
import { MINUTE_MS } from "../../functions/domain/time.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { useNowMs, useTrackerStore } from "../hooks/useRuntime.js";
import { useSharing } from "../hooks/useSharing.js";
import { PauseIcon, RadioIcon } from "./icons.js";
import SwitchRow from "./SwitchRow.js";

export default function SharingSwitchRow() {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const lastUploadAtMs = useTrackerStore((state) => state.lastUploadAtMs);
  const { status, isSharing, isDisabled, setIsSharing } = useSharing();

  function getSubtitle() {
    if (status !== "active") return t(`sharing.detail.${status}`);
    if (!lastUploadAtMs) return t("sharing.nothingSent");
    if (nowMs - lastUploadAtMs < MINUTE_MS) return t("sharing.justSent");
    return t("sharing.lastSent", { age: formatAge(lastUploadAtMs, nowMs) });
  }

  return (
    <SwitchRow
      icon={isSharing ? RadioIcon : PauseIcon}
      tone={isSharing ? "success" : "accent"}
      title={t(`sharing.title.${status}`)}
      subtitle={getSubtitle()}
      switchLabel={t("sharing.switchLabel")}
      value={isSharing}
      isDisabled={isDisabled}
      onValueChange={setIsSharing}
    />
  );
}
