import { useTranslation } from "react-i18next";
import { useNotificationPermission } from "../hooks/useNotificationPermission.js";
import Button from "./Button.js";
import { BellOffIcon } from "./icons.js";
import Notice from "./Notice.js";

export default function NotificationsOffNotice({ onDismiss, style }) {
  const { t } = useTranslation();
  const { areNotificationsOff, changeNotificationPermission } = useNotificationPermission();
  if (!areNotificationsOff) return null;
  return (
    <Notice
      icon={BellOffIcon}
      title={t("notices.notificationsOff.title")}
      message={t("notices.notificationsOff.message")}
      onDismiss={onDismiss}
      style={style}
    >
      <Button
        label={t("notices.notificationsOff.action")}
        variant="card"
        isCompact
        onPress={changeNotificationPermission}
      />
    </Notice>
  );
}
