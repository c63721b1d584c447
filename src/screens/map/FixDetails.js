import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import AppText from "../../components/AppText.js";
import BatteryIcon from "../../components/BatteryIcon.js";
import { ClockIcon, CrosshairIcon } from "../../components/icons.js";
import NavigateButton from "../../components/NavigateButton.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNowMs } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius, spacing } from "../../theme/layout.js";
import { hasBatteryLevel } from "../../utils/battery.js";

const MIN_TILE_WIDTH = 88;

function Tile({ icon, value, label }) {
  const { colors } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View accessible style={[styles.tile, { flexBasis, backgroundColor: colors.card }]}>
      <View style={styles.icon}>{icon}</View>
      <AppText variant="rowTitle">{value}</AppText>
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

export default function FixDetails({ fix }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge, formatDistance } = useFormatters();
  const nowMs = useNowMs();
  return (
    <>
      <NavigateButton destination={fix} />
      <View style={styles.tiles}>
        <Tile
          icon={<ClockIcon size={18} color={colors.secondaryText} />}
          value={formatAge(fix.recordedAtMs, nowMs)}
          label={t("member.updated")}
        />
        {fix.accuracyM > 0 && (
          <Tile
            icon={<CrosshairIcon size={18} color={colors.secondaryText} />}
            value={`± ${formatDistance(fix.accuracyM)}`}
            label={t("member.accuracy")}
          />
        )}
        {hasBatteryLevel(fix) && (
          <Tile
            icon={<BatteryIcon fix={fix} size={18} />}
            value={t("units.percent", { value: fix.batteryPct })}
            label={fix.charging ? t("member.charging") : t("member.battery")}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md, paddingEnd: 2, borderRadius: radius.card },
  icon: { alignItems: "flex-start", marginBottom: spacing.sm },
});
