import { useTranslation } from "react-i18next";
import { showToast } from "../utils/toasts.js";
import { useConfirmation } from "./useConfirmation.js";
import { useFormatters } from "./useFormatters.js";
import { useRuntime } from "./useRuntime.js";

/** Returns `openDirections(coordinate)`. With no maps app, it offers the coordinates to copy. */
export function useDirections() {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { formatCoordinate } = useFormatters();
  const confirmAction = useConfirmation();

  return async function openDirections({ lat, lng }) {
    if (await device.mapsApp.openDirections({ lat, lng })) return;
    const coordinates = formatCoordinate({ lat, lng });
    if (!(await confirmAction("dialogs.noMapsApp", { coordinates }))) return;
    await device.clipboard.copyText(coordinates);
    showToast(t("member.coordinatesCopied"));
  };
}
