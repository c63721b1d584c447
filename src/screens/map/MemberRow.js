import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import BatteryIcon from "../../components/BatteryIcon.js";
import ListRow from "../../components/ListRow.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import { useAddress } from "../../hooks/useAddress.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMember } from "../../hooks/useMembers.js";
import { spacing } from "../../theme/layout.js";
import { getBatteryColorName, hasBatteryLevel } from "../../utils/battery.js";
import { joinDetails } from "../../utils/joinDetails.js";

function MemberRow({ connection, shouldShowAddress, onSelect }) {
  const { t } = useTranslation();
  const { formatAge, formatBattery, isolateText } = useFormatters();
  const { name, status, fix, place, nowMs } = useMember(connection);
  const address = useAddress(shouldShowAddress && !place && status !== "stale" ? fix : undefined);

  function getSubtitle() {
    if (!fix) return t(`member.status.${status}`);
    const age = formatAge(fix.recordedAtMs, nowMs);
    if (status === "stale") return t("member.lastSeen", { age });
    const location = place ? t("member.atPlace", { place: place.name }) : isolateText(address);
    return joinDetails(
      (status === "sos" || !location) && t(`member.status.${status}`),
      location,
      age,
    );
  }

  return (
    <ListRow
      leading={<MemberAvatar connection={connection} />}
      title={name}
      titleColor={status === "sos" ? "danger" : "text"}
      subtitle={getSubtitle()}
      onPress={() => onSelect(connection.memberId)}
      trailing={
        hasBatteryLevel(fix) && (
          <View role="img" aria-label={formatBattery(fix)} style={styles.battery}>
            <BatteryIcon fix={fix} size={16} />
            <AppText variant="secondaryStrong" color={getBatteryColorName(fix)}>
              {t("units.percent", { value: fix.batteryPct })}
            </AppText>
          </View>
        )
      }
    />
  );
}

export default memo(MemberRow);

const styles = StyleSheet.create({
  battery: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
