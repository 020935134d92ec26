const { withPodfileProperties } = require("expo/config-plugins");

// React Native Firebase's pods, which every iOS build links, make `pod install` fail under static linkage.
function withDynamicFrameworks(config) {
  return withPodfileProperties(config, (modConfig) => {
    modConfig.modResults["ios.useFrameworks"] = "dynamic";
    return modConfig;
  });
}

// Adds the settings of one deployment to app.json; docs/app-builds.md lists the variables.
module.exports = ({ config }) => {
  const apiUrl = process.env.BAGIYA_API_URL;
  const androidFirebasePath = process.env.GOOGLE_SERVICES_JSON;
  const iosFirebasePath = process.env.GOOGLE_SERVICE_INFO_PLIST;
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`BAGIYA_API_URL must be an https:// address for a release build, got "${apiUrl ?? ""}"`);
  }
  // The Firebase plugins fail without their configuration files.
  const hasFirebase = Boolean(androidFirebasePath || iosFirebasePath);
  const firebasePlugins = hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : [];

  return {
    ...config,
    android: { ...config.android, googleServicesFile: androidFirebasePath },
    ios: { ...config.ios, googleServicesFile: iosFirebasePath },
    plugins: [...config.plugins, withDynamicFrameworks, ...firebasePlugins],
    extra: { ...config.extra, apiUrl },
  };
};
