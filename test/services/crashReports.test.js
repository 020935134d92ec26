// Runs the library's own JavaScript over a fake of its native module, which is where reports leave the app.
import { waitFor } from "@testing-library/react-native";

import { RequestError } from "../../api/RequestError";

const PERSONAL_DATA = ["Kavita Yadav", "कविता", "9876500001", "RCH-120034", "mango-tree-42", "eyJhbGciOi.payload"];
const PERSONAL_TEXT = PERSONAL_DATA.join(" ");

let mockApps;
let mockNativeModule;

jest.mock("expo-device", () => ({ modelName: "Redmi 9A" }));
jest.mock("@react-native-firebase/app", () => ({ getApps: () => mockApps, getApp: () => mockApps[0] }));
jest.mock("@react-native-firebase/app/dist/module/internal", () => ({
  FirebaseModule: class {
    native = mockNativeModule;
  },
  getOrCreateModularInstance: (Module) => new Module(),
}));

function startCrashReports({ apps = [{}] } = {}) {
  const createNativeMethod = () => jest.fn(async () => null);
  mockApps = apps;
  mockNativeModule = {
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    logPromise: createNativeMethod(),
    recordErrorPromise: createNativeMethod(),
    setAttribute: createNativeMethod(),
    setAttributes: createNativeMethod(),
    setUserId: createNativeMethod(),
  };
  const reactNativeHandler = jest.fn();
  let globalHandler = reactNativeHandler;
  let rejectionTracker;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  global.HermesInternal = { enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker) };

  let crashReports;
  jest.isolateModules(() => {
    crashReports = require("../../services/crashReports").createCrashReports();
  });
  return {
    ...crashReports,
    reactNativeHandler,
    throwUnhandled: (error) => globalHandler(error, true),
    rejectUnhandled: (reason) => rejectionTracker.onUnhandled(1, reason),
  };
}

async function waitForReport() {
  await waitFor(() => expect(mockNativeModule.recordErrorPromise).toHaveBeenCalledTimes(1));
  return mockNativeModule.recordErrorPromise.mock.calls[0][0];
}

const THROWN_VALUES = {
  "an error's message": () => new Error(`UNIQUE constraint failed: ${PERSONAL_TEXT}`),
  "a message line that looks like a frame": () => new Error(`Bad note:\n    at ${PERSONAL_TEXT} (home.js:1:2)`),
  "an error's properties": () => Object.assign(new Error("", { cause: PERSONAL_TEXT }), { code: PERSONAL_TEXT }),
  "a thrown string": () => PERSONAL_TEXT,
};

describe.each(["report", "throwUnhandled", "rejectUnhandled"])("%s", (method) => {
  test.each(Object.keys(THROWN_VALUES))("sends no personal data from %s", async (description) => {
    const crashReports = startCrashReports();

    await crashReports[method](THROWN_VALUES[description]());

    const sentText = JSON.stringify([await waitForReport(), mockNativeModule.logPromise.mock.calls]);
    expect(PERSONAL_DATA.filter((value) => sentText.includes(value))).toEqual([]);
  });
});

test("passes React Native, whose native crash is also reported, the redacted error", async () => {
  const { throwUnhandled, reactNativeHandler } = startCrashReports();

  await throwUnhandled(new TypeError(PERSONAL_TEXT));

  expect(reactNativeHandler).toHaveBeenCalledWith(new Error("TypeError"), true);
});

test("keeps the type, code, status and stack frames", async () => {
  function pushQueue() {
    return new RequestError("POST /sync/push failed", { code: "server", status: 502 });
  }

  startCrashReports().report(pushQueue());

  const { message, frames } = await waitForReport();
  expect(message).toBe("RequestError server 502");
  expect(frames.map(({ fn }) => fn)).toContain("pushQueue");
});

test("tags reports with the user's id and role and the device model only", () => {
  startCrashReports().setUser({ id: "user-1", role: "worker", name: "Kavita Yadav" });

  expect(mockNativeModule.setUserId).toHaveBeenLastCalledWith("user-1");
  expect(mockNativeModule.setAttributes).toHaveBeenLastCalledWith({ role: "worker", deviceModel: "Redmi 9A" });
});

test("leaves the error handler alone without Firebase configuration", () => {
  const { throwUnhandled, reactNativeHandler } = startCrashReports({ apps: [] });
  const error = new Error("No Firebase");

  throwUnhandled(error);

  expect(reactNativeHandler).toHaveBeenCalledWith(error, true);
});
