// The development entry point: the real services on a phone, and stand-ins where a native module does not exist.
import { isRunningInExpoGo, registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import createApp from "../App";
import { createDeviceServices } from "../services/createDeviceServices";
import { consoleCrashReports } from "./standIns/consoleCrashReports";
import { createPreviewStandIns } from "./standIns/createPreviewStandIns";
import { unencryptedSqlite } from "./standIns/unencryptedSqlite";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8000;

function createServices() {
  if (Platform.OS === "web") {
    // The end-to-end tests set previewApiUrl to the server that they started.
    const apiUrl = window.previewApiUrl ?? `http://${window.location.hostname}:${API_PORT}`;
    return { ...createDeviceServices({ apiUrl, crashReports: consoleCrashReports }), ...createPreviewStandIns() };
  }
  // The server runs on the computer that serves the bundle.
  const [hostName] = Constants.expoConfig.hostUri.split(":");
  const apiUrl = `http://${hostName}:${API_PORT}`;
  if (isRunningInExpoGo()) {
    return { ...createDeviceServices({ apiUrl, crashReports: consoleCrashReports }), sqlite: unencryptedSqlite };
  }
  // Importing Crashlytics throws outside a development build.
  const { createCrashReports } = require("../services/crashReports");
  return createDeviceServices({ apiUrl, crashReports: createCrashReports() });
}

registerRootComponent(createApp(createServices()));
