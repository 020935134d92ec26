import mapValues from "lodash/mapValues";

import { createSignedInDevice } from "../support/device";
import { createSqlite } from "../support/sqliteDriver";

export const CRASH_MESSAGE = "Simulated crash";

/**
 * A signed-in device whose process can end at any database call or request: from then on every such call rejects,
 * so nothing more is written or sent until `recoverFromCrash` restarts the app.
 */
export async function createSimulatedDevice(server, account) {
  const sqlite = createSqlite();
  let remainingCallCount = Infinity;

  function interruptCall(call) {
    return (...parameters) => {
      remainingCallCount -= 1;
      return remainingCallCount < 0 ? Promise.reject(new Error(CRASH_MESSAGE)) : call(...parameters);
    };
  }

  async function openDatabase(options) {
    const driver = await sqlite.openDatabase(options);
    return { ...mapValues(driver, interruptCall), closeAsync: driver.closeAsync };
  }

  const device = await createSignedInDevice(server, account, { sqlite: { ...sqlite, openDatabase } });

  return Object.assign(device, {
    account,
    interruptCall,
    /** The marker of this device's last saved version, by record id. */
    lastMarkerById: new Map(),

    scheduleCrash(callCount) {
      remainingCallCount = callCount;
    },

    /** Cancels the scheduled crash, or restarts the app if it has happened. Returns whether it had. */
    async recoverFromCrash() {
      const hasCrashed = remainingCallCount < 0;
      if (hasCrashed) await device.close();
      remainingCallCount = Infinity;
      if (!hasCrashed) return false;
      await device.restart();
      // A clock that jumped ahead makes the cached session look expired.
      if (!device.sessionManager.getWorkspace()) await device.signIn(account);
      return true;
    },
  });
}
