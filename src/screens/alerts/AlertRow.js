import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  BatteryLowIcon,
  LogOutIcon,
  MapPinCheckIcon,
  SirenIcon,
  UserCheckIcon,
} from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useAppStore } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius } from "../../theme/layout.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { getMemberName, isMemberSosActive } from "../../utils/members.js";

const ICON_PROPS_BY_TYPE = {
  arrive: { icon: MapPinCheckIcon, tone: "success" },
  leave: { icon: LogOutIcon, tone: "accent" },
  sos: { icon: SirenIcon, tone: "danger" },
  accepted: { icon: UserCheckIcon, tone: "accent" },
  lowBattery: { icon: BatteryLowIcon, tone: "warning" },
};

export default function AlertRow({ event, connection, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const isOngoing = useAppStore(
    ({ nowMs }) => isMemberSosActive(connection, nowMs) && connection.memberSosId === event.sosId,
  );
  const sosState =
    event.type === "sos" && (isOngoing ? t("alerts.sosOngoing") : t("alerts.sosEnded"));

  return (
    <ListRow
      {...ICON_PROPS_BY_TYPE[event.type]}
      title={t(`alerts.event.${event.type}`, {
        name: getMemberName(connection),
        place: event.placeName,
      })}
      subtitle={joinDetails(formatTime(event.occurredAtMs), sosState)}
      onPress={onPress}
      trailing={
        !event.read && (
          <View
            role="img"
            aria-label={t("alerts.unread")}
            style={[styles.unreadDot, { backgroundColor: colors.accent }]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill },
});
