import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { buildInviteLink } from "../../../functions/domain/inviteCode.js";
import Button from "../../components/Button.js";
import { ScanLineIcon } from "../../components/icons.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius, spacing } from "../../theme/layout.js";
import InviteCard from "./InviteCard.js";
import PersonalCode from "./PersonalCode.js";

export default function QrTab({ personalInvite }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { config } = useRuntime();
  const navigation = useNavigation();
  const { invite } = personalInvite;

  return (
    <>
      <InviteCard tabId="qr">
        {invite && (
          <View
            accessible
            role="img"
            aria-label={t("invite.qr.imageLabel")}
            style={[styles.quietZone, { backgroundColor: colors.qrBackground }]}
          >
            <QRCode
              value={buildInviteLink(config.linkBaseUrl, invite.code)}
              size={192}
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
            />
          </View>
        )}
        <PersonalCode {...personalInvite} />
      </InviteCard>
      <Button
        label={t("invite.qr.scan")}
        icon={ScanLineIcon}
        variant="tinted"
        onPress={() => navigation.navigate("ScanCode")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: "center", padding: spacing.md, borderRadius: radius.input },
});
