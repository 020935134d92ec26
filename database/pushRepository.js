import { WRITABLE_COLLECTIONS } from "./collections";

const PENDING_CHANGES_SQL = WRITABLE_COLLECTIONS.map(
  ({ name, table }, collectionIndex) =>
    `SELECT ${collectionIndex} AS collectionIndex, sequence_number AS sequenceNumber, collection, id, body,
            base_updated_at AS baseUpdatedAt
     FROM sync_queue CROSS JOIN ${table} ON id = record_id WHERE collection = '${name}' AND error IS NULL`,
).join(" UNION ALL ");

/** Returns up to `limit` queued rows that are not refused, parent collections first and then in the order of saving. */
export function listPendingRows(database, limit) {
  return database.query(`${PENDING_CHANGES_SQL} ORDER BY collectionIndex, sequenceNumber LIMIT ?`, [limit]);
}

/**
 * Dequeues the accepted changes and attaches each error to its queue item. Outcomes are matched by sequence number,
 * so a record that was edited during the push stays pending.
 *
 * @param {{ acceptedSequenceNumbers: number[], refusals: { sequenceNumber: number, error: object }[] }} outcomes
 */
export function storePushOutcomes(database, { acceptedSequenceNumbers, refusals }) {
  return database.transaction(async (tx) => {
    if (acceptedSequenceNumbers.length > 0) {
      await tx.run("DELETE FROM sync_queue WHERE sequence_number IN (SELECT value FROM json_each(?))", [
        JSON.stringify(acceptedSequenceNumbers),
      ]);
      // Any accepted change may be the parent that an earlier change was missing.
      await tx.run("UPDATE sync_queue SET error = NULL WHERE error ->> 'code' = 'missingParent'");
    }
    await tx.run(
      `UPDATE sync_queue SET error = refusal.value -> 'error' FROM json_each(?) AS refusal
       WHERE sequence_number = refusal.value ->> 'sequenceNumber'`,
      [JSON.stringify(refusals)],
    );
  });
}

/** Returns a number that grows with every save or retry. */
export async function getLastSequenceNumber(database) {
  const [row] = await database.query("SELECT seq FROM sqlite_sequence WHERE name = 'sync_queue'");
  return row?.seq ?? 0;
}
