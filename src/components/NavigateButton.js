import { useTranslation } from "react-i18next";
import { getDistanceM } from "../../functions/domain/geometry.js";
import { useDirections } from "../hooks/useDirections.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { useTrackerStore } from "../hooks/useRuntime.js";
import { joinDetails } from "../utils/joinDetails.js";
import Button from "./Button.js";
import { NavigationIcon } from "./icons.js";

export default function NavigateButton({ destination, variant }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const openDirections = useDirections();
  const ownPosition = useTrackerStore((state) => state.ownPosition);
  const distance = ownPosition && formatDistance(getDistanceM(ownPosition, destination));
  return (
    <Button
      label={joinDetails(t("member.navigate"), distance)}
      icon={NavigationIcon}
      variant={variant}
      onPress={() => openDirections(destination)}
    />
  );
}
