import { useTranslation } from "react-i18next";
import { MAX_PLACES } from "../../../functions/domain/limits.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import { CompassIcon, HouseIcon, PlusIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import SliceGate from "../../components/SliceGate.js";
import StateMessage from "../../components/StateMessage.js";
import TabPage from "../../components/TabPage.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useRecords } from "../../hooks/useSession.js";
import { getReasonMessage } from "../../i18n/errorMessages.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { getPlaceIcon } from "./placeIcons.js";

function countAlerts(placeAlerts, place) {
  return placeAlerts
    .filter((alert) => alert.placeId === place.id)
    .flatMap((alert) => [alert.onArrive, alert.onLeave])
    .filter(Boolean).length;
}

export default function PlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const places = [...useRecords("places")].sort((first, second) =>
    first.name.localeCompare(second.name, undefined, { numeric: true }),
  );
  const placeAlerts = useRecords("placeAlerts");
  const isAtLimit = places.length >= MAX_PLACES;
  const openEditor = () => navigation.navigate("PlaceEditor");

  function getSubtitle(place) {
    const count = countAlerts(placeAlerts, place);
    return joinDetails(
      formatMeters(place.radiusM),
      count > 0 ? t("places.alertCount", { count }) : t("places.noAlerts"),
    );
  }

  return (
    <TabPage
      title={t("places.title")}
      action={
        <Button
          label={t("places.add")}
          icon={PlusIcon}
          isCompact
          isDisabled={isAtLimit}
          onPress={openEditor}
        />
      }
    >
      {isAtLimit && <Notice title={getReasonMessage(t, "place-limit-exceeded")} />}
      <Card>
        <ListRow
          icon={CompassIcon}
          tone="success"
          title={t("nearby.title")}
          subtitle={t("nearby.subtitle")}
          hasChevron
          onPress={() => navigation.navigate("Nearby")}
        />
      </Card>
      <SliceGate sliceNames={["places", "placeAlerts"]}>
        {places.length === 0 ? (
          <StateMessage
            icon={HouseIcon}
            title={t("places.emptyTitle")}
            message={t("places.emptyMessage")}
          >
            <Button label={t("places.addFirst")} variant="tinted" onPress={openEditor} />
          </StateMessage>
        ) : (
          <Card label={joinDetails(t("places.saved"), places.length)}>
            {places.map((place) => (
              <ListRow
                key={place.id}
                icon={getPlaceIcon(t, place.name)}
                title={place.name}
                subtitle={getSubtitle(place)}
                hasChevron
                onPress={() => navigation.navigate("PlaceDetail", { placeId: place.id })}
              />
            ))}
          </Card>
        )}
      </SliceGate>
    </TabPage>
  );
}
