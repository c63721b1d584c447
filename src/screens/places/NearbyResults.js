import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import { CompassIcon, ExternalLinkIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import LoadError from "../../components/LoadError.js";
import SkeletonRows from "../../components/SkeletonRows.js";
import StateMessage from "../../components/StateMessage.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLoader } from "../../hooks/useLoader.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { createCodedError } from "../../utils/errors.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { showErrorToast } from "../../utils/toasts.js";
import { CATEGORY_ICONS } from "./placeIcons.js";

async function findNearbyPoints({ placesIndex, tracker }, category) {
  const position = tracker.store.getState().ownPosition ?? (await tracker.refreshOwnPosition());
  if (!position) {
    throw createCodedError("position-unavailable", "refreshOwnPosition returned null");
  }
  const origin = { lat: position.lat, lng: position.lng };
  return { origin, points: await placesIndex.findNearby({ ...origin, category }) };
}

export default function NearbyResults({ category }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { data, error, reloadData } = useLoader(
    useCallback(() => findNearbyPoints(runtime, category), [runtime, category]),
  );

  if (error) return <LoadError error={error} onRetry={reloadData} />;
  if (!data) return <SkeletonRows />;

  async function searchInMapsApp() {
    const query = t(`nearby.mapsQuery.${category ?? "all"}`);
    const isOpened = await runtime.device.mapsApp.openSearch({ query, ...data.origin });
    if (!isOpened) showErrorToast(t("dialogs.noMapsApp.title"));
  }

  const searchButton = (
    <Button
      label={t("nearby.searchInMaps")}
      icon={ExternalLinkIcon}
      variant="tinted"
      onPress={searchInMapsApp}
    />
  );

  if (data.points.length === 0) {
    return (
      <StateMessage
        icon={CompassIcon}
        title={t("nearby.emptyTitle")}
        message={t("nearby.emptyMessage")}
      >
        {searchButton}
      </StateMessage>
    );
  }

  return (
    <>
      {category && searchButton}
      <Card note={t("nearby.coverageNote")}>
        {data.points.map((point) => (
          <ListRow
            key={point.id}
            icon={CATEGORY_ICONS[point.category]}
            title={point.name}
            subtitle={joinDetails(
              t(`nearby.category.${point.category}`),
              formatDistance(point.distanceM),
            )}
            hasChevron
            onPress={() => navigation.navigate("NearbyPoint", { point })}
          />
        ))}
      </Card>
    </>
  );
}
