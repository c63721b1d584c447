import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import { BellIcon, BellOffIcon, MapPinIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import { useLocationPermission } from "../../hooks/useLocationPermission.js";
import { useNotificationPermission } from "../../hooks/useNotificationPermission.js";
import { useRuntime, useTrackerStore } from "../../hooks/useRuntime.js";
import { isLocationGranted } from "../../utils/locationPermission.js";

function getLocationState(permission) {
  if (!permission) return "undetermined";
  if (!permission.areServicesEnabled) return "servicesOff";
  return isLocationGranted(permission) && !permission.isPrecise ? "approximate" : permission.status;
}

export default function PermissionsCard() {
  const { t } = useTranslation();
  const { links } = useRuntime().device;
  const { ensureLocationPermission, requestBackgroundPermission } = useLocationPermission();
  const { areNotificationsOff, changeNotificationPermission } = useNotificationPermission();
  const locationState = useTrackerStore((state) => getLocationState(state.permission));
  const requestsByState = {
    undetermined: ensureLocationPermission,
    whileInUse: requestBackgroundPermission,
    servicesOff: links.openLocationSettings,
  };

  return (
    <Card label={t("settings.permissions")}>
      <ListRow
        icon={MapPinIcon}
        tone={locationState === "always" ? "success" : "warning"}
        title={t("primer.location.title")}
        subtitle={t(`settings.location.${locationState}`)}
        hasChevron
        onPress={requestsByState[locationState] ?? links.openSystemSettings}
      />
      <ListRow
        icon={areNotificationsOff ? BellOffIcon : BellIcon}
        tone={areNotificationsOff ? "warning" : "success"}
        title={t("primer.notifications.title")}
        subtitle={
          areNotificationsOff ? t("settings.notificationsOff") : t("settings.notificationsOn")
        }
        hasChevron
        onPress={changeNotificationPermission}
      />
    </Card>
  );
}
