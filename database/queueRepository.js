import { getCollection } from "./collections";

/**
 * Gives the record a queue item with a new sequence number and no error.
 * Call it before writing the row: the first edit keeps the current row as the version that discarding restores.
 */
export async function enqueueRecord(tx, collection, id) {
  const { table } = getCollection(collection);
  const [serverVersion] = await tx.query(
    `SELECT server_body AS body, server_updated_at AS updatedAt, 1 AS priority
     FROM sync_queue WHERE collection = ? AND record_id = ?
     UNION ALL SELECT body, base_updated_at, 2 FROM ${table} WHERE id = ?
     ORDER BY priority`,
    [collection, id, id],
  );
  await tx.run("REPLACE INTO sync_queue (collection, record_id, server_body, server_updated_at) VALUES (?, ?, ?, ?)", [
    collection,
    id,
    serverVersion?.body ?? null,
    serverVersion?.updatedAt ?? null,
  ]);
}

export async function isRecordQueued(database, collection, id) {
  const rows = await database.query("SELECT 1 FROM sync_queue WHERE collection = ? AND record_id = ?", [
    collection,
    id,
  ]);
  return rows.length > 0;
}

/**
 * Returns the status of every unsynced record by id. A live query on it subscribes to the `sync_queue` table.
 * @returns {Promise<Map<string, "pending" | "refused">>}
 */
export async function getSyncStatuses(database) {
  const rows = await database.query("SELECT record_id AS id, error FROM sync_queue");
  return new Map(rows.map(({ id, error }) => [id, error ? "refused" : "pending"]));
}

/** The three counts are disjoint. */
export async function countUnsynced(database) {
  const [counts] = await database.query(
    `SELECT (SELECT count(*) FROM sync_queue WHERE error IS NULL) AS pendingCount,
            (SELECT count(*) FROM sync_queue WHERE error IS NOT NULL) AS refusedCount,
            (SELECT count(*) FROM media WHERE uploaded = 0) AS pendingPhotoCount`,
  );
  return counts;
}
