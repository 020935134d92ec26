/* global HermesInternal */
import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError, setAttributes, setUserId } from "@react-native-firebase/crashlytics";
import { modelName } from "expo-device";

import { redactError } from "./redactError";

function captureUnhandledErrors(report) {
  // getCrashlytics installed this handler. It records the error as fatal, then passes it to React Native's handler.
  const recordFatalError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => recordFatalError(redactError(error), isFatal));

  // Crashlytics tracks rejections of the `promise` package only, and Hermes has its own Promise.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, reason) => report(reason),
  });
}

/** Returns the Crashlytics service, which does nothing in a build without Firebase configuration. */
export function createCrashReports() {
  if (getApps().length === 0) {
    return { report() {}, setUser() {} };
  }
  const crashlytics = getCrashlytics();
  const report = (error) => recordError(crashlytics, redactError(error));
  // A debug build collects nothing, and its error screen keeps the full messages.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    captureUnhandledErrors(report);
  }

  function setUser(user) {
    setUserId(crashlytics, user?.id ?? "").catch(report);
    setAttributes(crashlytics, { role: user?.role ?? "", deviceModel: modelName ?? "" }).catch(report);
  }

  setUser(null);
  return { report, setUser };
}
