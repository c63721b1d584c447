import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { radius } from "../theme/layout.js";

/** `tone` is "accent", "success", "warning" or "danger". */
export default function IconCircle({ icon: Icon, tone = "accent", size = 40 }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon size={Math.round(size * 0.47)} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
