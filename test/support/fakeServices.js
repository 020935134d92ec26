import { randomBytes, randomUUID } from "node:crypto";

import { createFakeFiles, createFakeLocation, createFakePhotos, createFakeSystemApps } from "./fakeMediaServices";
import { createFakeWebSockets } from "./fakeWebSockets";
import { createSqlite } from "./sqliteDriver";

/** `items` exposes the stored strings to assertions. */
export function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createObservable(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

export function createFakeNetwork({ isOnline = true } = {}) {
  const { subscribe, setValue } = createObservable(isOnline);
  return { subscribe, setOnline: setValue };
}

export function createFakeAppState() {
  const { subscribe, setValue } = createObservable(true);
  return { subscribe, setForeground: setValue };
}

/** `errors` and `user` expose what the app reported. */
export function createFakeCrashReports() {
  const crashReports = {
    errors: [],
    user: null,
    report: (error) => void crashReports.errors.push(error),
    setUser(user) {
      crashReports.user = user;
    },
  };
  return crashReports;
}

export function createFakeServices(overrides = {}) {
  return {
    config: { apiUrl: "http://127.0.0.1:8000", appVersion: "1.0.0" },
    secureStorage: createFakeStorage(),
    settingsStorage: createFakeStorage(),
    sqlite: createSqlite(),
    random: { createUuid: () => randomUUID(), getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)) },
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    crashReports: createFakeCrashReports(),
    files: createFakeFiles(),
    photos: createFakePhotos(),
    location: createFakeLocation(),
    systemApps: createFakeSystemApps(),
    webSockets: createFakeWebSockets(),
    sharing: { removeSharedFiles() {} },
    ...overrides,
  };
}
