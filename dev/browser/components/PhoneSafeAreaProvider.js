import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Provides the insets of the drawn status bar and home bar. A browser itself reports none. */
export default function PhoneSafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
