import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { parseInviteLink } from "../../../functions/domain/inviteCode.js";
import { ScanLineIcon } from "../../components/icons.js";
import Notice from "../../components/Notice.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius } from "../../theme/layout.js";

/** Calls `onScanCode` once, although the camera reports a QR code on every frame. */
export default function InviteScanner({ onScanCode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { QrScanner, haptics } = useRuntime().device;
  const hasScannedRef = useRef(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  useAnnouncement(hasForeignCode && t("scan.foreignCode"));

  function handleScan(text) {
    if (hasScannedRef.current) return;
    const code = parseInviteLink(text);
    setHasForeignCode(code === null);
    if (code === null) return;
    hasScannedRef.current = true;
    haptics.playSuccess();
    onScanCode(code);
  }

  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.cameraBackground }]}>
        <QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />
        <View style={[styles.target, { borderColor: colors.onFill }]} />
      </View>
      {hasForeignCode ? (
        <Notice title={t("scan.foreignCode")} message={t("scan.message")} />
      ) : (
        <Notice
          tone="accent"
          icon={ScanLineIcon}
          title={t("scan.instruction")}
          message={t("scan.message")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sheet,
    overflow: "hidden",
  },
  target: {
    width: 220,
    height: 220,
    borderWidth: 3,
    borderRadius: radius.sheet,
    pointerEvents: "none",
  },
});
