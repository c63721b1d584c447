import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import { BellIcon, Trash2Icon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import NotificationsOffNotice from "../../components/NotificationsOffNotice.js";
import StateMessage from "../../components/StateMessage.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { deletePlace } from "../../services/placeService.js";
import { joinDetails } from "../../utils/joinDetails.js";
import MemberAlertSwitches from "./MemberAlertSwitches.js";
import { getPlaceIcon } from "./placeIcons.js";
import PlaceMap from "./PlaceMap.js";

export default function PlaceDetail({ place }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firebase } = useRuntime();
  const navigation = useNavigation();
  const { formatCoordinate, formatMeters, isolateText } = useFormatters();
  const confirmAction = useConfirmation();
  const connections = useAcceptedConnections();

  const [confirmDeletion, isDeleting] = useRequest(async () => {
    const isConfirmed = await confirmAction("dialogs.deletePlace", {
      place: place.name,
      isDestructive: true,
    });
    if (isConfirmed) await deletePlace(firebase, place.id);
  });

  return (
    <>
      <Card>
        <View style={styles.map}>
          <PlaceMap
            center={place}
            radiusM={place.radiusM}
            icon={getPlaceIcon(t, place.name)}
            isInteractive={false}
          />
        </View>
        <ListRow
          title={place.name}
          subtitle={joinDetails(
            isolateText(place.address ?? formatCoordinate(place)),
            formatMeters(place.radiusM),
          )}
          control={
            <Button
              label={t("common.edit")}
              accessibilityLabel={t("placeDetail.edit")}
              variant="tinted"
              isCompact
              onPress={() =>
                navigation.navigate("PlaceEditor", { placeId: place.id, initialPlace: place })
              }
            />
          }
        />
      </Card>
      <NotificationsOffNotice />
      <Card label={t("placeDetail.alerts")} note={t("placeDetail.transparencyNote")}>
        {connections.map((connection) => (
          <MemberAlertSwitches key={connection.id} placeId={place.id} connection={connection} />
        ))}
        {connections.length === 0 && (
          <StateMessage icon={BellIcon} title={t("placeDetail.noMembers")} isCompact>
            <Button
              label={t("circle.inviteSomeone")}
              variant="tinted"
              isCompact
              onPress={() => navigation.navigate("Invite")}
            />
          </StateMessage>
        )}
      </Card>
      <Card>
        <ListRow
          leading={<Trash2Icon size={20} color={colors.danger} />}
          title={t("placeDetail.delete")}
          titleColor="danger"
          isBusy={isDeleting}
          onPress={confirmDeletion}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, pointerEvents: "none" },
});
