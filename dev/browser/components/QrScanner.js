import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { subscribeToPhoneEvent } from "../phoneStore.js";

/** A blank viewfinder that reports the text entered in the panel. */
export default function QrScanner({ onScan, style }) {
  useLayoutEffect(() => subscribeToPhoneEvent("scan", onScan), [onScan]);
  return <View testID="camera-viewfinder" style={[styles.viewfinder, style]} />;
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: "#2B2838" },
});
