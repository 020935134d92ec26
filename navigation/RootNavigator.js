import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import SheetHost from "../components/ui/SheetHost";
import { useSessionManager, useSessionState } from "../hooks/useSession";
import { WorkspaceContext } from "../hooks/useWorkspace";
import RecoveryScreen from "../screens/app/RecoveryScreen";
import { colors } from "../theme";
import AuthNavigator from "./AuthNavigator";
import SignedInNavigator from "./SignedInNavigator";

const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };

export default function RootNavigator() {
  const sessionManager = useSessionManager();
  const { status, profile } = useSessionState();
  const isSignedIn = status === "signedIn";

  if (status === "failed") {
    return <RecoveryScreen onRetry={sessionManager.restoreSession} />;
  }

  // The key discards every screen and sheet of a user when her session ends.
  return (
    <WorkspaceContext
      key={isSignedIn ? profile.id : "signedOut"}
      value={isSignedIn ? sessionManager.getWorkspace() : null}
    >
      <NavigationContainer theme={NAVIGATION_THEME}>
        <SheetHost>{isSignedIn ? <SignedInNavigator /> : <AuthNavigator />}</SheetHost>
      </NavigationContainer>
    </WorkspaceContext>
  );
}
