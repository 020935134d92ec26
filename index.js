import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import createApp from "./App";
import { createCrashReports } from "./services/crashReports";
import { createDeviceServices } from "./services/createDeviceServices";

const services = createDeviceServices({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  crashReports: createCrashReports(),
});

services.sharing.removeSharedFiles();

registerRootComponent(createApp(services));
