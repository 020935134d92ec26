import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { createSessionManager } from "./auth/sessionManager";
import SnackbarHost from "./components/ui/SnackbarHost";
import { restoreLanguage } from "./hooks/useLanguage";
import { ServicesContext } from "./hooks/useServices";
import { SessionManagerContext } from "./hooks/useSession";
import RootNavigator from "./navigation/RootNavigator";
import RecoveryScreen from "./screens/app/RecoveryScreen";
import { createAppStore } from "./store/createAppStore";
import { fontFiles } from "./theme/fontFiles";

SplashScreen.preventAutoHideAsync();

/**
 * Returns the root component. Android mounts it again in the running JavaScript runtime when it recreates the activity,
 * so the session lives outside it: a second session would run its own transactions on the same SQLite connection.
 */
export default function createApp(services) {
  const sessionManager = createSessionManager({ services });
  const store = createAppStore(sessionManager);

  return function Root() {
    return <App services={services} sessionManager={sessionManager} store={store} />;
  };
}

function App({ services, sessionManager, store }) {
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    Promise.all([restoreLanguage(services.settingsStorage), sessionManager.restoreSession()])
      .catch(services.crashReports.report)
      .finally(() => setIsRestored(true));
  }, [services, sessionManager]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <StoreProvider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StatusBar style="dark" />
                <ErrorBoundary
                  onError={(error) => services.crashReports.report(error)}
                  fallbackRender={({ resetErrorBoundary }) => <RecoveryScreen onRetry={resetErrorBoundary} />}
                >
                  <SnackbarHost>
                    <RootNavigator />
                  </SnackbarHost>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </StoreProvider>
      </SessionManagerContext>
    </ServicesContext>
  );
}
