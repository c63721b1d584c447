import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { MapPinOffIcon } from "../../components/icons.js";
import Notice from "../../components/Notice.js";
import SharingNotice from "../../components/SharingNotice.js";
import { useLocationPermission } from "../../hooks/useLocationPermission.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { isLocationGranted } from "../../utils/locationPermission.js";

/** Warns that an SOS from this device carries no location. */
export default function SosLocationNotice() {
  const { t } = useTranslation();
  const { ensureLocationPermission } = useLocationPermission();
  const permission = useTrackerStore((state) => state.permission);
  if (permission?.areServicesEnabled === false) return <SharingNotice noticeId="servicesOff" />;
  if (!permission || isLocationGranted(permission)) return null;
  return (
    <Notice
      icon={MapPinOffIcon}
      title={t("sos.noLocation.title")}
      message={t("sos.noLocation.message")}
    >
      <Button
        label={t("common.allowLocation")}
        variant="card"
        isCompact
        onPress={ensureLocationPermission}
      />
    </Notice>
  );
}
