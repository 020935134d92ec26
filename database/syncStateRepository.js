/**
 * @typedef {object} SyncState Each member is absent until it is first saved.
 * @property {string} deviceId
 * @property {string} appVersion The version that filled the centre cache.
 * @property {import("../api/schema").components["schemas"]["Profile"]} profile
 * @property {unknown} scopeVersion The scope to which `directoryPulledAt` and `activePull` belong.
 * @property {string | null} directoryPulledAt
 * @property {object | null} activePull The parameters and cursor of an unfinished pull.
 * @property {string} lastSyncedAt The end of the last complete sync, on the device clock.
 * @property {string} lastServerTime The same moment on the server clock.
 */

/** @returns {Promise<SyncState>} */
export async function getSyncState(database) {
  const rows = await database.query("SELECT key, value FROM sync_state");
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** @param {Partial<SyncState>} values */
export function updateSyncState(database, values) {
  return database.transaction(async (tx) => {
    for (const [key, value] of Object.entries(values)) {
      await tx.run(
        `INSERT INTO sync_state (key, value) VALUES (?, ?)
         ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
        [key, JSON.stringify(value)],
      );
    }
  });
}

export function getOrCreateDeviceId(database) {
  return database.transaction(async (tx) => {
    const { deviceId = tx.createUuid() } = await getSyncState(tx);
    await updateSyncState(tx, { deviceId });
    return deviceId;
  });
}
