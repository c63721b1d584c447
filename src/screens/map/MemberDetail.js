import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import MemberActions from "../../components/MemberActions.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import MemberStatusText from "../../components/MemberStatusText.js";
import ReceivedSosCard from "../../components/ReceivedSosCard.js";
import { useAddress } from "../../hooks/useAddress.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMember } from "../../hooks/useMembers.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius, spacing } from "../../theme/layout.js";
import { joinDetails } from "../../utils/joinDetails.js";
import FixDetails from "./FixDetails.js";

const BADGE_COLOR_NAMES = { sharing: "successTint", sos: "dangerTint" };

export default function MemberDetail({ connection, onRemoved }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatCoordinate, isolateText } = useFormatters();
  const { name, status, fix, place } = useMember(connection);
  const address = useAddress(fix);

  function getLocationText() {
    if (!fix) return status === "paused" ? t("member.pausedMessage") : t("member.locatingMessage");
    const fallbackText = address === null ? formatCoordinate(fix) : t("member.findingAddress");
    return joinDetails(
      place && t("member.atPlace", { place: place.name }),
      isolateText(address ?? fallbackText),
    );
  }

  return (
    <>
      <View style={styles.header}>
        <MemberAvatar connection={connection} size={56} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText role="heading" variant="title" style={styles.name}>
              {name}
            </AppText>
            <View
              style={[
                styles.badge,
                { backgroundColor: colors[BADGE_COLOR_NAMES[status] ?? "divider"] },
              ]}
            >
              <MemberStatusText status={status} isCentered />
            </View>
          </View>
          <AppText variant="secondary" color="secondaryText" selectable>
            {getLocationText()}
          </AppText>
        </View>
      </View>
      {status === "sos" && <ReceivedSosCard connection={connection} hasMapButton={false} />}
      {fix && <FixDetails fix={fix} />}
      <MemberActions
        connection={connection}
        onRename={() => navigation.navigate("RenameMember", { connection })}
        onRemoved={onRemoved}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.xs },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  name: { maxWidth: "100%" },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});
