import { COLLECTIONS } from "./collections";

async function storeCollection(tx, { name, table, isDirectory }, records) {
  const recordsJson = JSON.stringify(records);
  // Skipping identical rows keeps a repeated pull from invalidating caches and re-running live queries.
  await tx.run(
    `INSERT INTO ${table} (id, base_updated_at, body)
     SELECT value ->> 'id', value ->> 'updatedAt', value FROM json_each(?)
     WHERE value ->> 'id' NOT IN (SELECT record_id FROM sync_queue WHERE collection = ?)
     ON CONFLICT (id) DO UPDATE SET base_updated_at = excluded.base_updated_at, body = excluded.body
     WHERE body IS NOT excluded.body OR base_updated_at IS NOT excluded.base_updated_at`,
    [recordsJson, name],
  );

  const queueItems = await tx.query("SELECT record_id AS id FROM sync_queue WHERE collection = ?", [name]);
  const queuedIds = new Set(queueItems.map(({ id }) => id));
  for (const record of records.filter(({ id }) => queuedIds.has(id))) {
    await tx.run(
      "UPDATE sync_queue SET server_body = ?, server_updated_at = ? WHERE collection = ? AND record_id = ?",
      [JSON.stringify(record), record.updatedAt, name, record.id],
    );
  }

  if (isDirectory) {
    await tx.run(
      "DELETE FROM unconfirmed_records WHERE collection = ? AND record_id IN (SELECT value FROM json_each(?))",
      [name, JSON.stringify(records.map(({ id }) => id))],
    );
  }
}

/**
 * Stores the server's versions in `changes` (`{ <collection>: [record] }`). The version of an unsynced record goes
 * into its queue item and leaves the row as it is. Collections that only a newer server knows are skipped.
 */
export function storePulledRecords(database, changes) {
  return database.transaction(async (tx) => {
    for (const collection of COLLECTIONS) {
      const records = changes[collection.name] ?? [];
      if (records.length > 0) await storeCollection(tx, collection, records);
    }
  });
}
