import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import ListRow from "../../components/ListRow.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import ThemedSwitch from "../../components/ThemedSwitch.js";
import { spacing } from "../../theme/layout.js";
import { OVERLAY_MAX_FONT_SCALE } from "../../theme/typography.js";
import { getMemberName } from "../../utils/members.js";
import { usePlaceAlert } from "./usePlaceAlert.js";

const DIRECTIONS = ["onArrive", "onLeave"];

export default function MemberAlertSwitches({ placeId, connection }) {
  const { t } = useTranslation();
  const [alert, setDirection] = usePlaceAlert(placeId, connection.memberId);
  const name = getMemberName(connection);
  return (
    <View style={styles.row}>
      <View style={styles.member}>
        <ListRow
          leading={<MemberAvatar connection={connection} size={40} />}
          title={name}
          subtitle={connection.memberShareState !== "active" && t("member.status.paused")}
        />
      </View>
      <View style={styles.switches}>
        {DIRECTIONS.map((direction) => (
          <View key={direction} style={styles.direction}>
            <AppText
              aria-hidden
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
            >
              {t(`placeDetail.${direction}.title`)}
            </AppText>
            <ThemedSwitch
              label={t(`placeDetail.${direction}.label`, { name })}
              value={alert[direction]}
              onValueChange={(isEnabled) => setDirection(direction, isEnabled)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  member: { flexGrow: 1, flexBasis: 156 },
  switches: {
    flexDirection: "row",
    gap: spacing.md,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  direction: { alignItems: "center", gap: 2 },
});
