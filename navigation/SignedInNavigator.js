import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSyncState } from "../hooks/useSyncState";
import FirstSyncScreen from "../screens/auth/FirstSyncScreen";
import { renderScreenLayout } from "./LanguageBoundary";
import { adminRoutes } from "./routes/adminRoutes";
import { beneficiaryRoutes } from "./routes/beneficiaryRoutes";
import { centreRoutes } from "./routes/centreRoutes";
import { dailyWorkRoutes } from "./routes/dailyWorkRoutes";
import { entryRoutes } from "./routes/entryRoutes";
import { monitoringRoutes } from "./routes/monitoringRoutes";
import { reportRoutes } from "./routes/reportRoutes";
import { settingsRoutes } from "./routes/settingsRoutes";
import { visitRoutes } from "./routes/visitRoutes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const SCREEN_BY_ROUTE = {
  ...adminRoutes,
  ...beneficiaryRoutes,
  ...centreRoutes,
  ...dailyWorkRoutes,
  ...entryRoutes,
  ...monitoringRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...visitRoutes,
};

export default function SignedInNavigator() {
  const hasCompletedFirstSync = useSyncState((state) => state.hasCompletedFirstSync);

  if (!hasCompletedFirstSync) {
    return <FirstSyncScreen />;
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: "slide_from_right" }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenLayout={renderScreenLayout}>
        {Object.entries(SCREEN_BY_ROUTE).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
