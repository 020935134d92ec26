import { getCollection, WRITABLE_COLLECTIONS } from "./collections";
import { enqueueRecord } from "./queueRepository";

const UNSYNCED_RECORDS_SQL = WRITABLE_COLLECTIONS.map(
  ({ name, table }) =>
    `SELECT sequence_number, collection, id, body, error, server_body IS NULL AS isNew
     FROM sync_queue CROSS JOIN ${table} ON id = record_id WHERE collection = '${name}'`,
).join(" UNION ALL ");

/**
 * Returns the pending and refused records, the latest save first. A live query subscribes to `sync_queue`.
 * `error` is null for a pending record. `isNew` means that discarding removes the record.
 *
 * @returns {Promise<{ collection: string, id: string, record: object, isNew: boolean,
 *   error: { status: number, code: string, fieldErrors: object } | null }[]>}
 */
export async function listUnsyncedRecords(database) {
  const rows = await database.query(`${UNSYNCED_RECORDS_SQL} ORDER BY sequence_number DESC`);
  return rows.map(({ collection, id, body, error, isNew }) => ({
    collection,
    id,
    record: JSON.parse(body),
    error: JSON.parse(error),
    isNew: Boolean(isNew),
  }));
}

async function getRefusedItem(tx, collection, id) {
  const [item] = await tx.query(
    `SELECT server_body AS serverBody, server_updated_at AS serverUpdatedAt FROM sync_queue
     WHERE collection = ? AND record_id = ? AND error IS NOT NULL`,
    [collection, id],
  );
  return item;
}

/** Makes a refused record pending again, unchanged. */
export function retryRefusedRecord(database, collection, id) {
  return database.transaction(async (tx) => {
    if (await getRefusedItem(tx, collection, id)) await enqueueRecord(tx, collection, id);
  });
}

/**
 * Replaces a refused record with the server's version, or removes it if the server has none, and drops the photos
 * that only the refused version used. A pending record is left alone, because its push may be in flight.
 */
export function discardRefusedRecord(database, collection, id) {
  const { table } = getCollection(collection);
  return database.transaction(async (tx) => {
    const item = await getRefusedItem(tx, collection, id);
    if (!item) return;

    const { serverBody, serverUpdatedAt } = item;
    if (serverBody) {
      await tx.run(`UPDATE ${table} SET body = ?, base_updated_at = ? WHERE id = ?`, [serverBody, serverUpdatedAt, id]);
    } else {
      await tx.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
    }
    await tx.run("DELETE FROM media WHERE owner_id = ? AND uploaded = 0 AND instr(?, key) = 0", [id, serverBody ?? ""]);
    await tx.run("DELETE FROM sync_queue WHERE collection = ? AND record_id = ?", [collection, id]);
  });
}
