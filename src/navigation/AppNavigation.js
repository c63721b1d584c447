import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { SessionContext } from "../context/SessionContext.js";
import { useLayoutDirection } from "../hooks/useLayoutDirection.js";
import { useAppStore, useRuntime } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";
import SignedInStack from "./SignedInStack.js";
import SignedOutStack from "./SignedOutStack.js";

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.accentFill,
    },
  };
}

function SessionNavigation({ session }) {
  const { splashScreen } = useRuntime().device;
  const theme = useTheme();
  const direction = useLayoutDirection();
  return (
    <SessionContext value={session}>
      <NavigationContainer
        key={session?.uid}
        theme={createNavigationTheme(theme)}
        direction={direction}
        documentTitle={{ enabled: false }}
        onReady={() => splashScreen.hideSplashScreen()}
      >
        {session ? <SignedInStack /> : <SignedOutStack />}
      </NavigationContainer>
    </SessionContext>
  );
}

export default function AppNavigation() {
  const isReady = useAppStore((state) => state.isReady);
  const session = useAppStore((state) => state.session);
  return isReady ? <SessionNavigation session={session} /> : null;
}
