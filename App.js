import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import CrashBoundary from "./src/components/CrashBoundary.js";
import ToastHost from "./src/components/ToastHost.js";
import { RuntimeContext } from "./src/context/RuntimeContext.js";
import AppNavigation from "./src/navigation/AppNavigation.js";
import { startAppLifecycle } from "./src/state/appLifecycle.js";

export default function App({ runtime }) {
  const { SafeAreaProvider } = runtime.device;
  useEffect(() => startAppLifecycle(runtime), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <CrashBoundary>
              <AppNavigation />
            </CrashBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
