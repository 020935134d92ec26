import { CENTRE_COLLECTIONS, DIRECTORY_COLLECTIONS } from "./collections";

const IS_SYNCED = "id NOT IN (SELECT record_id FROM sync_queue)";

/** Marks every directory record as out of scope until a pull sends it again. */
export async function markDirectoryUnconfirmed(tx) {
  for (const { name, table } of DIRECTORY_COLLECTIONS) {
    await tx.run(`INSERT OR IGNORE INTO unconfirmed_records (collection, record_id) SELECT ?, id FROM ${table}`, [
      name,
    ]);
  }
}

/** Returns those of `centreIds` that the directory lists as in scope. */
export async function filterConfirmedCentreIds(database, centreIds) {
  const rows = await database.query(
    `SELECT id FROM centres WHERE id IN (SELECT value FROM json_each(?))
     AND id NOT IN (SELECT record_id FROM unconfirmed_records WHERE collection = 'centres')`,
    [JSON.stringify(centreIds)],
  );
  const confirmedIds = new Set(rows.map(({ id }) => id));
  return centreIds.filter((centreId) => confirmedIds.has(centreId));
}

async function removeUnconfirmedRecords(tx) {
  for (const { name, table } of DIRECTORY_COLLECTIONS) {
    await tx.run(
      `DELETE FROM ${table} WHERE id IN (SELECT record_id FROM unconfirmed_records WHERE collection = ?) AND ${IS_SYNCED}`,
      [name],
    );
  }
  await tx.run("DELETE FROM unconfirmed_records WHERE record_id NOT IN (SELECT record_id FROM sync_queue)");
}

// The recursion takes one index seek per distinct centre, where NOT IN alone would scan every row at every sync.
async function removeRecordsOfOtherCentres(tx, table) {
  await tx.run(
    `WITH RECURSIVE stored (centre_id) AS (
       SELECT min(centre_id) FROM ${table}
       UNION ALL
       SELECT (SELECT min(centre_id) FROM ${table} WHERE centre_id > stored.centre_id)
       FROM stored WHERE centre_id IS NOT NULL
     )
     DELETE FROM ${table}
     WHERE centre_id IN (SELECT centre_id FROM stored EXCEPT SELECT centre_id FROM centre_downloads) AND ${IS_SYNCED}`,
  );
}

/** Removes the synced records that are out of scope. Queued records stay. Call it only after a complete pull. */
export function removeRecordsOutOfScope(database) {
  return database.transaction(async (tx) => {
    await removeUnconfirmedRecords(tx);
    for (const { table } of CENTRE_COLLECTIONS) await removeRecordsOfOtherCentres(tx, table);
  });
}
