import { StyleSheet, View } from "react-native";
import MemberAvatar from "./MemberAvatar.js";

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars of the first few `connections`. */
export default function AvatarStack({ connections, size, borderColor, getFillColor }) {
  return (
    <View style={styles.stack}>
      {connections.slice(0, MAX_AVATAR_COUNT).map((connection, index) => (
        <MemberAvatar
          key={connection.id}
          connection={connection}
          size={size}
          fillColor={getFillColor?.(connection)}
          style={[styles.avatar, { borderColor }, index > 0 && styles.overlapping]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row" },
  avatar: { borderWidth: 2 },
  overlapping: { marginStart: -7 },
});
