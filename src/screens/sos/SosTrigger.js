import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AvatarStack from "../../components/AvatarStack.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Heading from "../../components/Heading.js";
import { SirenIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import StateMessage from "../../components/StateMessage.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useAcceptedConnections, useSosRecipients } from "../../hooks/useMembers.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { getShortMemberName } from "../../utils/members.js";
import HoldButton from "./HoldButton.js";
import SosLocationNotice from "./SosLocationNotice.js";

export default function SosTrigger({ onHoldChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tracker } = useRuntime();
  const navigation = useNavigation();
  const { formatShortList } = useFormatters();
  const hasConnections = useAcceptedConnections().length > 0;
  const recipients = useSosRecipients();
  const openRecipients = () => navigation.navigate("SosRecipients");

  if (recipients.length === 0) {
    return (
      <StateMessage
        icon={SirenIcon}
        tone="danger"
        title={t("sos.empty.title")}
        message={t("sos.empty.message")}
      >
        {hasConnections && <Button label={t("sos.recipients.title")} onPress={openRecipients} />}
        <Button
          label={t("circle.inviteSomeone")}
          variant="tinted"
          onPress={() => navigation.navigate("Invite")}
        />
      </StateMessage>
    );
  }

  return (
    <>
      <Heading title={t("sos.heading")} message={t("sos.message")} isCentered />
      <View style={styles.buttonArea}>
        <HoldButton onHoldChange={onHoldChange} onComplete={() => tracker.startSos()} />
      </View>
      <SosLocationNotice />
      <Card>
        <ListRow
          leading={<AvatarStack connections={recipients} size={36} borderColor={colors.card} />}
          title={t("sos.recipients.count", { count: recipients.length })}
          subtitle={formatShortList(recipients.map(getShortMemberName))}
          hasChevron
          onPress={openRecipients}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  buttonArea: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
