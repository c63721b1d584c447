import { StyleSheet, Text, View } from "react-native";
import { getInitials } from "../../functions/domain/text.js";
import { useTheme } from "../hooks/useTheme.js";
import { getAvatarColor } from "../theme/colors.js";
import { radius } from "../theme/layout.js";

export default function Avatar({ uid, name, size = 44, fillColor = getAvatarColor(uid), style }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: fillColor }, style]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: colors.onFill, fontSize: size * 0.34 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  initials: { fontWeight: "700" },
});
