import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatInviteCode } from "../../../functions/domain/inviteCode.js";
import AppText from "../../components/AppText.js";
import LoadError from "../../components/LoadError.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNowMs } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius, spacing } from "../../theme/layout.js";

/** Shows the result of `usePersonalInvite`. */
export default function PersonalCode({ invite, error, reloadData }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatExpiry } = useFormatters();
  const nowMs = useNowMs();

  if (error) return <LoadError error={error} onRetry={reloadData} isCompact />;
  if (!invite) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("common.loading")}
        style={[styles.skeleton, { backgroundColor: colors.divider }]}
      />
    );
  }
  return (
    <View style={styles.container}>
      <AppText
        testID="personal-code"
        variant="largeTitle"
        isCentered
        selectable
        aria-label={[...invite.code].join(" ")}
        style={styles.code}
      >
        {formatInviteCode(invite.code)}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {formatExpiry(invite.expiresAtMs, nowMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  code: { letterSpacing: 3, writingDirection: "ltr" },
  skeleton: { alignSelf: "center", width: 210, height: 59, borderRadius: radius.input },
});
