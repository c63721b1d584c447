import { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCloseScreen } from "../hooks/useCloseScreen.js";
import { spacing } from "../theme/layout.js";
import Sheet from "./Sheet.js";

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.close")}
    />
  );
}

/**
 * The body of a transparent stack screen that looks like a modal sheet. As a screen it closes with
 * Android's back button, and its backdrop exists only while it is open.
 */
export default function SheetPage({ children }) {
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  return (
    <Sheet
      enablePanDownToClose
      topInset={insets.top}
      backdropComponent={Backdrop}
      onClose={closeScreen}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
