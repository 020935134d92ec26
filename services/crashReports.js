import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError, setAttributes, setUserId } from "@react-native-firebase/crashlytics";
import { modelName } from "expo-device";

/** Returns the Crashlytics service, which does nothing in a build without Firebase configuration. */
export function createCrashReports() {
  if (getApps().length === 0) {
    return { report() {}, setUser() {} };
  }
  const crashlytics = getCrashlytics();
  return {
    report: (error) => recordError(crashlytics, error),
    setUser(user) {
      setUserId(crashlytics, user?.id ?? "");
      setAttributes(crashlytics, { role: user?.role ?? "", deviceModel: modelName ?? "" });
    },
  };
}
