import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import { appState } from "./appState";
import { datePicker } from "./datePicker";
import { filePicker } from "./filePicker";
import { files } from "./files";
import { location } from "./location";
import { network } from "./network";
import { photos } from "./photos";
import { printing } from "./printing";
import { random } from "./random";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { sqlite } from "./sqlite";
import { systemApps } from "./systemApps";
import { webSockets } from "./webSockets";

/** `crashReports` is a parameter because importing Crashlytics throws where its native module is absent. */
export function createDeviceServices({ apiUrl, crashReports }) {
  return {
    config: { apiUrl, appVersion: Constants.expoConfig.version },
    appState,
    crashReports,
    datePicker,
    filePicker,
    files,
    location,
    network,
    photos,
    printing,
    random,
    secureStorage,
    settingsStorage: AsyncStorage,
    sharing,
    sqlite,
    systemApps,
    webSockets,
  };
}
