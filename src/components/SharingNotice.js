import { useTranslation } from "react-i18next";
import { useLocationPermission } from "../hooks/useLocationPermission.js";
import { useRuntime } from "../hooks/useRuntime.js";
import { useSharing } from "../hooks/useSharing.js";
import Button from "./Button.js";
import {
  ClockIcon,
  CloudOffIcon,
  CrosshairIcon,
  MapPinOffIcon,
  PauseIcon,
  SmartphoneIcon,
} from "./icons.js";
import Notice from "./Notice.js";

/** Explains one result of `getSharingNoticeIds` and offers its remedy. */
export default function SharingNotice({ noticeId, ...noticeProps }) {
  const { t } = useTranslation();
  const { setIsSharing } = useSharing();
  const { links } = useRuntime().device;
  const { requestBackgroundPermission } = useLocationPermission();

  const settingsAction = {
    label: t("common.openSettings"),
    onPress: () => links.openSystemSettings(),
  };
  const startAction = {
    label: t("sharing.useThisPhone"),
    onPress: () => setIsSharing(true),
  };
  const backgroundAction = {
    label: t("notices.whileInUse.action"),
    onPress: requestBackgroundPermission,
  };
  const { icon, tone, action } = {
    withdrawalPending: { icon: CloudOffIcon },
    permissionNeeded: { icon: MapPinOffIcon, action: settingsAction },
    interrupted: { icon: PauseIcon, action: startAction },
    servicesOff: {
      icon: MapPinOffIcon,
      action: { ...settingsAction, onPress: links.openLocationSettings },
    },
    wrongClock: { icon: ClockIcon },
    uploadRefused: { icon: CloudOffIcon },
    unreachable: { icon: CloudOffIcon },
    approximate: { icon: CrosshairIcon, action: settingsAction },
    whileInUse: { icon: SmartphoneIcon, action: backgroundAction },
    otherDevice: { icon: SmartphoneIcon, tone: "accent", action: startAction },
  }[noticeId];

  return (
    <Notice
      {...noticeProps}
      icon={icon}
      tone={tone}
      title={t(`notices.${noticeId}.title`)}
      message={t(`notices.${noticeId}.message`)}
    >
      {action && <Button {...action} variant="card" isCompact />}
    </Notice>
  );
}
