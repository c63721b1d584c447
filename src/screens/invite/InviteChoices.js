import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import ExplanationCard from "../../components/ExplanationCard.js";
import Heading from "../../components/Heading.js";
import { EyeIcon, PauseIcon, ShieldCheckIcon } from "../../components/icons.js";
import Page from "../../components/Page.js";
import { spacing } from "../../theme/layout.js";
import { useInviteResponse } from "./useInviteResponse.js";

const EXPLANATION_ICONS = { visibility: EyeIcon, control: PauseIcon, trust: ShieldCheckIcon };
const BUTTON_VARIANTS_BY_CHOICE = { share: "filled", withoutSharing: "tinted", decline: "plain" };

export default function InviteChoices({ code, preview, onRefused }) {
  const { t } = useTranslation();
  const { inviterId, inviterDisplayName: name } = preview;
  const { sendChoice, runningChoice } = useInviteResponse(code, preview, onRefused);

  return (
    <Page
      footer={Object.entries(BUTTON_VARIANTS_BY_CHOICE).map(([choice, variant]) => (
        <Button
          key={choice}
          label={t(`accept.choice.${choice}`)}
          variant={variant}
          isBusy={runningChoice === choice}
          isDisabled={runningChoice !== null && runningChoice !== choice}
          onPress={() => sendChoice(choice)}
        />
      ))}
    >
      <View style={styles.inviter}>
        <Avatar uid={inviterId} name={name} size={96} />
        <Heading title={name} message={t("accept.message")} isCentered />
      </View>
      <ExplanationCard keyPrefix="accept" iconsByKey={EXPLANATION_ICONS} />
    </Page>
  );
}

const styles = StyleSheet.create({
  inviter: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
});
