// Adds the settings of one deployment to app.json; docs/deployment.md lists the variables.
module.exports = ({ config }) => {
  const { BAGIYA_API_URL: apiUrl, GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } = process.env;
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`BAGIYA_API_URL must be an https:// address for a release build, got "${apiUrl ?? ""}"`);
  }
  // The Firebase plugins fail without their configuration files.
  const hasFirebase = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST);
  const firebasePlugins = hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : [];

  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
    ios: { ...config.ios, googleServicesFile: GOOGLE_SERVICE_INFO_PLIST },
    plugins: [...config.plugins, ...firebasePlugins],
    extra: { ...config.extra, apiUrl },
  };
};
