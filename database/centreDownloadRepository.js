import { CENTRE_COLLECTIONS } from "./collections";

/** Returns the centres whose records the phone holds or is to download, the most recently opened first. */
export function listCentreDownloads(database) {
  return database.query(
    "SELECT centre_id AS centreId, last_pulled_at AS lastPulledAt FROM centre_downloads ORDER BY open_order DESC",
  );
}

/** Returns the ids of the centres whose records the phone holds. A live query subscribes to `centre_downloads`. */
export async function listDownloadedCentreIds(database) {
  const downloads = await listCentreDownloads(database);
  return downloads.filter(({ lastPulledAt }) => lastPulledAt).map(({ centreId }) => centreId);
}

export async function markCentreOpened(database, centreId) {
  await database.run(
    `INSERT INTO centre_downloads (centre_id, open_order)
     VALUES (?, (SELECT coalesce(max(open_order), 0) + 1 FROM centre_downloads))
     ON CONFLICT (centre_id) DO UPDATE SET open_order = excluded.open_order`,
    [centreId],
    { isDurable: false },
  );
}

/** Makes `centreIds` the centres to hold. A centre that is dropped and added again is downloaded in full. */
export async function replaceCentreDownloads(tx, centreIds) {
  const params = [JSON.stringify(centreIds)];
  await tx.run("DELETE FROM centre_downloads WHERE centre_id NOT IN (SELECT value FROM json_each(?))", params);
  await tx.run("INSERT OR IGNORE INTO centre_downloads (centre_id) SELECT value FROM json_each(?)", params);
}

export async function setCentresPulledAt(tx, centreIds, pulledAt) {
  await tx.run("UPDATE centre_downloads SET last_pulled_at = ? WHERE centre_id IN (SELECT value FROM json_each(?))", [
    pulledAt,
    JSON.stringify(centreIds),
  ]);
}

/** Returns the ids of the centres that have a queued record or a photo that is not uploaded. */
export async function listCentreIdsWithUnsyncedData(database) {
  const centreSelections = CENTRE_COLLECTIONS.map(
    ({ table }) => `SELECT centre_id AS centreId FROM ${table} WHERE id IN unsynced`,
  );
  const rows = await database.query(
    `WITH unsynced AS (SELECT record_id FROM sync_queue UNION SELECT owner_id FROM media WHERE uploaded = 0)
     ${centreSelections.join(" UNION ")}`,
  );
  return rows.map(({ centreId }) => centreId);
}
