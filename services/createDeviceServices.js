import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import { appState } from "./appState";
import { datePicker } from "./datePicker";
import { network } from "./network";
import { random } from "./random";
import { secureStorage } from "./secureStorage";
import { sqlite } from "./sqlite";

/** `crashReports` is a parameter because importing Crashlytics throws where its native module is absent. */
export function createDeviceServices({ apiUrl, crashReports }) {
  return {
    config: { apiUrl, appVersion: Constants.expoConfig.version },
    appState,
    crashReports,
    datePicker,
    network,
    random,
    secureStorage,
    settingsStorage: AsyncStorage,
    sqlite,
  };
}
