import { Linking } from "react-native";

const isAndroid = process.env.EXPO_OS === "android";

export const systemApps = {
  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to the location switch; the app's own page leads to it.
  openLocationSettings: () =>
    isAndroid ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS") : Linking.openSettings(),

  /** Rejects when the phone has no maps app. */
  openMaps: ({ lat, lng }) =>
    Linking.openURL(isAndroid ? `geo:${lat},${lng}?q=${lat},${lng}` : `https://maps.apple.com/?q=${lat},${lng}`),
};
