import CreditsScreen from "../../screens/settings/CreditsScreen";
import PrivacyScreen from "../../screens/settings/PrivacyScreen";
import ProfileScreen from "../../screens/settings/ProfileScreen";
import ConflictListScreen from "../../screens/sync/ConflictListScreen";
import SyncQueueScreen from "../../screens/sync/SyncQueueScreen";

export const settingsRoutes = {
  ConflictList: ConflictListScreen,
  Credits: CreditsScreen,
  Privacy: PrivacyScreen,
  Profile: ProfileScreen,
  SyncQueue: SyncQueueScreen,
};
