import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton.js";
import { LocateFixedIcon } from "../../components/icons.js";
import { useLocationPermission } from "../../hooks/useLocationPermission.js";
import { useSessionStore } from "../../hooks/useSession.js";

/** With no member on the map, only the user can be shown, which needs location permission. */
export default function RecenterButton({ onRecenter, style }) {
  const { t } = useTranslation();
  const { ensureLocationPermission } = useLocationPermission();
  const hasFixes = useSessionStore(({ fixes }) => Object.keys(fixes).length > 0);

  async function handlePress() {
    onRecenter();
    if (!hasFixes) await ensureLocationPermission();
  }

  return (
    <IconButton
      icon={LocateFixedIcon}
      label={t("map.showEveryone")}
      color="accent"
      isFloating
      onPress={handlePress}
      style={style}
    />
  );
}
