import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../../components/Button.js";
import { UserMinusIcon } from "../../components/icons.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import ReceivedSosCard from "../../components/ReceivedSosCard.js";
import Sheet from "../../components/Sheet.js";
import SliceGate from "../../components/SliceGate.js";
import StateMessage from "../../components/StateMessage.js";
import { useSosSenders } from "../../hooks/useMembers.js";
import { CONTROL_HEIGHT, spacing } from "../../theme/layout.js";
import MemberDetail from "./MemberDetail.js";

/** `connection` is undefined if the member has left, as an old notification can still open this. */
export default function MemberDetailSheet({ connection, height, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => [height, "100%"], [height]);
  const otherSosSenders = useSosSenders().filter(({ id }) => id !== connection?.id);
  return (
    <Sheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      topInset={insets.top + CONTROL_HEIGHT + spacing.lg}
      onClose={onClose}
    >
      <BottomSheetScrollView testID="member-detail">
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <OfflineBanner />
          {otherSosSenders.map((sender) => (
            <ReceivedSosCard key={sender.id} connection={sender} />
          ))}
          <SliceGate sliceNames={["connections"]} isCompact>
            {connection ? (
              <MemberDetail connection={connection} onRemoved={onClose} />
            ) : (
              <StateMessage icon={UserMinusIcon} title={t("member.notConnected")}>
                <Button label={t("map.showEveryone")} variant="tinted" onPress={onClose} />
              </StateMessage>
            )}
          </SliceGate>
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
