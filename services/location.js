import * as Location from "expo-location";

import { getPermissionStatus } from "./permissionStatus";

// Android's dialog about network location would appear on every offline phone; GPS works without it.
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false };

export const location = {
  isEnabled: () => Location.hasServicesEnabledAsync(),
  requestPermission: async () => getPermissionStatus(await Location.requestForegroundPermissionsAsync()),

  /** Calls `listener` with each `{ latitude, longitude, accuracy }`, and resolves with the function that stops it. */
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, ({ coords }) => listener(coords));
    return () => subscription.remove();
  },
};
