import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import Heading from "../../components/Heading.js";
import IconCircle from "../../components/IconCircle.js";
import { spacing } from "../../theme/layout.js";

/** The card of the Invite tab `tabId`. */
export default function InviteCard({ tabId, icon, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.content}>
        {icon && (
          <View style={styles.icon}>
            <IconCircle icon={icon} size={64} />
          </View>
        )}
        <Heading
          variant="rowTitle"
          title={t(`invite.${tabId}.title`)}
          message={t(`invite.${tabId}.message`)}
          isCentered
        />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  icon: { alignSelf: "center" },
});
