import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import AppText from "../../components/AppText.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius, spacing } from "../../theme/layout.js";
import { OVERLAY_MAX_FONT_SCALE } from "../../theme/typography.js";
import ProgressRing from "./ProgressRing.js";

const HOLD_DURATION_MS = 2000;
const HAPTIC_INTERVAL_MS = 450;
const MAX_SIZE = 264;

export default function HoldButton({ onHoldChange, onComplete }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useRuntime().device;
  const confirmAction = useConfirmation();
  const size = Math.min(MAX_SIZE, Math.round(useSafeAreaFrame().height / 3.2));
  const [isHolding, setIsHolding] = useState(false);

  const completeHold = useEffectEvent(() => {
    haptics.playSuccess();
    onComplete();
  });

  useEffect(() => {
    if (!isHolding) return undefined;
    onHoldChange(true);
    haptics.playImpact();
    const hapticTimer = setInterval(() => haptics.playImpact(), HAPTIC_INTERVAL_MS);
    const holdTimer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearInterval(hapticTimer);
      clearTimeout(holdTimer);
      onHoldChange(false);
    };
  }, [isHolding, haptics, onHoldChange]);

  // A screen reader activates instead of holding, so a dialog guards against an accidental SOS.
  async function confirmActivation() {
    if (await confirmAction("dialogs.sendSos", { isDestructive: true })) onComplete();
  }

  return (
    <Pressable
      role="button"
      aria-label={t("dialogs.sendSos.confirm")}
      accessibilityActions={[{ name: "activate", label: t("dialogs.sendSos.confirm") }]}
      onAccessibilityAction={confirmActivation}
      onAccessibilityTap={confirmActivation}
      onPressIn={() => setIsHolding(true)}
      onPressOut={() => setIsHolding(false)}
      style={[styles.button, { width: size, height: size }]}
    >
      <ProgressRing size={size} durationMs={HOLD_DURATION_MS} isRunning={isHolding} />
      <LinearGradient
        colors={
          isHolding
            ? [colors.sosFill, colors.sosShadeFill]
            : [colors.sosHighlightFill, colors.sosFill]
        }
        style={styles.face}
      >
        <AppText color="onFill" allowFontScaling={false} selectable={false} style={styles.title}>
          {t("sos.title")}
        </AppText>
        <AppText
          variant="label"
          color="onFill"
          isCentered
          selectable={false}
          maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        >
          {isHolding ? t("sos.keepHolding") : t("sos.hold")}
        </AppText>
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 20, borderRadius: radius.pill },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radius.pill,
  },
  title: { fontSize: 48, lineHeight: 56, fontWeight: "800" },
});
