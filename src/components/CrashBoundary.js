import { Component, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRuntime } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";
import { spacing } from "../theme/layout.js";
import Button from "./Button.js";
import { CircleAlertIcon } from "./icons.js";
import StateMessage from "./StateMessage.js";

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { splashScreen } = useRuntime().device;

  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <StateMessage
        icon={CircleAlertIcon}
        tone="warning"
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </StateMessage>
    </View>
  );
}

export default class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: spacing.lg },
});
