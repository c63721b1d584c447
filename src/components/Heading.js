import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/layout.js";
import AppText from "./AppText.js";

/** A title with an optional sentence below it. */
export default function Heading({ title, message, variant = "title", isCentered = false }) {
  return (
    <View style={[styles.heading, variant === "largeTitle" && styles.large]}>
      <AppText role="heading" variant={variant} isCentered={isCentered}>
        {title}
      </AppText>
      {message && (
        <AppText
          variant={variant === "rowTitle" ? "secondary" : "body"}
          color="secondaryText"
          isCentered={isCentered}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: "stretch", gap: spacing.xs },
  large: { marginBottom: spacing.sm },
});
