import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../i18n/errorMessages.js";
import Button from "./Button.js";
import { CircleAlertIcon, WifiOffIcon } from "./icons.js";
import StateMessage from "./StateMessage.js";

export default function LoadError({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={error.code === "offline" ? WifiOffIcon : CircleAlertIcon}
      tone="warning"
      title={t("common.loadFailed")}
      message={getErrorMessage(t, error)}
      isCompact={isCompact}
    >
      <Button label={t("common.retry")} variant="tinted" isCompact={isCompact} onPress={onRetry} />
    </StateMessage>
  );
}
