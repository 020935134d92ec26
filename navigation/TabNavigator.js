import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import TabBar from "../components/ui/TabBar";
import CentreListScreen from "../screens/centres/CentreListScreen";
import HomeScreen from "../screens/home/HomeScreen";
import ReportsScreen from "../screens/reports/ReportsScreen";
import SyncScreen from "../screens/sync/SyncScreen";
import VisitsScreen from "../screens/visits/VisitsScreen";
import LanguageBoundary, { renderScreenLayout } from "./LanguageBoundary";

const Tabs = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return (
    <LanguageBoundary>
      <TabBar {...tabBarProps} />
    </LanguageBoundary>
  );
}

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Centres" component={CentreListScreen} />
      <Tabs.Screen name="Visits" component={VisitsScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Sync" component={SyncScreen} />
    </Tabs.Navigator>
  );
}
