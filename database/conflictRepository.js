import { WRITABLE_COLLECTIONS } from "./collections";
import { queryRecords } from "./recordRepository";

// A conflict in a collection that only a newer server knows can be neither shown nor restored.
const UNREVIEWED_CONFLICTS = `
  conflicts WHERE deleted = 0 AND id NOT IN (SELECT conflict_id FROM reviewed_conflicts)
  AND body ->> 'collection' IN (${WRITABLE_COLLECTIONS.map(({ name }) => `'${name}'`).join(", ")})`;

/**
 * Returns the newest conflict first. A live query subscribes to `conflicts` and `reviewed_conflicts`.
 * @returns {Promise<import("../api/schema").components["schemas"]["Conflict"][]>}
 */
export function listUnreviewedConflicts(database) {
  return queryRecords(database, `SELECT body FROM ${UNREVIEWED_CONFLICTS} ORDER BY base_updated_at DESC`);
}

export async function countUnreviewedConflicts(database) {
  const [{ conflictCount }] = await database.query(`SELECT count(*) AS conflictCount FROM ${UNREVIEWED_CONFLICTS}`);
  return conflictCount;
}

/** The mark stays on this phone. */
export async function markConflictReviewed(database, conflictId) {
  await database.run("INSERT OR IGNORE INTO reviewed_conflicts (conflict_id) VALUES (?)", [conflictId]);
}
