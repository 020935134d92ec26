import { getAdapter } from "axios";

import { createSessionManager } from "../../auth/sessionManager";
import { listUnreviewedConflicts } from "../../database/conflictRepository";
import { getRecord, listRecords, saveRecord, updateRecord } from "../../database/recordRepository";
import { failWithNetworkError } from "./fakeAdapter";
import { createFakeNetwork, createFakeServices } from "./fakeServices";

const sendOverHttp = (config) => getAdapter("http")({ ...config, proxy: false });
const passThrough = (config, send) => send(config);

/**
 * A headless phone: the app's session manager, database and sync engine, talking to `server` over HTTP.
 * It is offline except during `signIn`, `sync` and `whileOnline`, so a test decides when data moves.
 * Set `clockOffsetMs` to skew its clock, and call `close` at the end.
 */
export function createDevice(server, serviceOverrides) {
  const services = createFakeServices({
    config: { apiUrl: server.url, appVersion: "1.0.0" },
    network: createFakeNetwork({ isOnline: false }),
    ...serviceOverrides,
  });
  let interceptRequest = failWithNetworkError;

  const createManager = () =>
    createSessionManager({
      services,
      adapter: (config) => interceptRequest(config, sendOverHttp),
      getCurrentTime: () => Date.now() + device.clockOffsetMs,
    });

  const device = {
    services,
    clockOffsetMs: 0,
    sessionManager: createManager(),
    get database() {
      return device.sessionManager.getWorkspace().database;
    },
    get apiClient() {
      return device.sessionManager.getWorkspace().apiClient;
    },
    get syncEngine() {
      return device.sessionManager.getWorkspace().syncEngine;
    },

    /** Connects, runs `action`, waits for the sync and disconnects. `intercept(config, send)` sees every request. */
    async whileOnline(action, intercept = passThrough) {
      interceptRequest = intercept;
      services.network.setOnline(true);
      try {
        return await action();
      } finally {
        await device.sessionManager.getWorkspace()?.syncEngine.waitUntilIdle();
        services.network.setOnline(false);
        interceptRequest = failWithNetworkError;
      }
    },

    /** Runs the sync that reconnecting triggers and returns the engine's state. */
    async sync(intercept) {
      const { syncEngine } = device;
      await device.whileOnline(syncEngine.waitUntilIdle, intercept);
      return syncEngine.getState();
    },

    signIn: ({ phone, password }) =>
      device.whileOnline(() => device.sessionManager.signIn({ identifier: phone, password })),

    /** Closes the app and opens it again, offline. */
    async restart() {
      await device.close();
      device.sessionManager = createManager();
      await device.sessionManager.restoreSession();
    },

    close: () => device.sessionManager.close(),
    getRecord: (collection, id) => getRecord(device.database, collection, id),
    listRecords: (collection, filters) => listRecords(device.database, collection, filters),
    saveRecord: (collection, record) => saveRecord(device.database, collection, record),
    updateRecord: (...parameters) => updateRecord(device.database, ...parameters),
    listConflicts: () => listUnreviewedConflicts(device.database),
  };
  return device;
}

/** Returns a device on which `account` has signed in and completed the first sync. */
export async function createSignedInDevice(server, account, serviceOverrides) {
  const device = createDevice(server, serviceOverrides);
  await device.signIn(account);
  const { hasCompletedFirstSync, failure } = device.syncEngine.getState();
  if (!hasCompletedFirstSync) {
    await device.close();
    throw new Error(`The first sync failed with "${failure}"`, { cause: device.services.crashReports.errors[0] });
  }
  return device;
}
