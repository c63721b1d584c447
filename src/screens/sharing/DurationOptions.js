import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import RadioRow from "../../components/RadioRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { SHARE_DURATIONS } from "../../utils/shareDurations.js";

/** A null `duration` stands for the expiry that is already set, `currentExpiresAtMs`. */
export default function DurationOptions({
  duration,
  currentExpiresAtMs,
  isBusy = false,
  onSelect,
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const selectedDuration = duration ?? (currentExpiresAtMs ? null : "untilPaused");
  return (
    <Card label={t("duration.label")}>
      {currentExpiresAtMs && (
        <RadioRow
          title={t("duration.untilTime", { time: formatTime(currentExpiresAtMs) })}
          isSelected={selectedDuration === null}
          onPress={() => onSelect(null)}
        />
      )}
      {SHARE_DURATIONS.map((option) => (
        <RadioRow
          key={option}
          title={t(`duration.${option}`)}
          isSelected={option === selectedDuration}
          isBusy={isBusy && option === selectedDuration}
          onPress={() => onSelect(option)}
        />
      ))}
    </Card>
  );
}
