import sortBy from "lodash/sortBy";

import { sortCentres } from "../domain/centres";
import { getNameSortKey } from "../domain/nameOrder";
import { getCentreCounts } from "./centreCountRepository";
import { markCentreOpened, setCentresPulledAt } from "./centreDownloadRepository";
import { CENTRE_COLLECTIONS } from "./collections";
import { getRecord, listRecords, queryRecords, saveRecord } from "./recordRepository";
import { getSyncState } from "./syncStateRepository";

/** Saves a new centre. It has no records on the server, so it counts as downloaded and is usable offline at once. */
export function createCentre(database, centre) {
  return database.transaction(async (tx) => {
    const { directoryPulledAt = null } = await getSyncState(tx);
    await markCentreOpened(tx, centre.id);
    await setCentresPulledAt(tx, [centre.id], directoryPulledAt);
    return saveRecord(tx, "centres", centre);
  });
}

/** Returns the server's `{ code, fieldErrors }` for each centre whose last change it refused, by centre id. */
export async function getCentreRefusals(database) {
  const rows = await database.query(
    "SELECT record_id AS id, error FROM sync_queue WHERE collection = 'centres' AND error IS NOT NULL",
  );
  return Object.fromEntries(rows.map(({ id, error }) => [id, JSON.parse(error)]));
}

/** Returns `{ staff, editorName }`: the active users assigned to the centre, workers first, and who last edited it. */
export async function getCentrePeople(database, { centreId, updatedBy }) {
  const users = await queryRecords(
    database,
    `SELECT body FROM users
     WHERE deleted = 0 AND body ->> 'active' AND ? IN (SELECT value FROM json_each(body, '$.centreIds'))`,
    [centreId],
  );
  const editor = await getRecord(database, "users", updatedBy);
  return { staff: sortBy(users, [({ role }) => role !== "worker", getNameSortKey]), editorName: editor?.name ?? null };
}

/** Returns the number of non-deleted records of the centre, by collection. */
export async function countCentreRecords(database, centreId) {
  const counts = CENTRE_COLLECTIONS.map(
    ({ name, table }) => `(SELECT count(*) FROM ${table} WHERE centre_id = centre.id AND deleted = 0) AS ${name}`,
  );
  const [row] = await database.query(`SELECT ${counts.join(", ")} FROM (SELECT ? AS id) AS centre`, [centreId]);
  return row;
}

/** Returns `{ totalCount, rows }`, where `rows` are the first `limit` centres by name, each `{ centre, counts }`. */
export async function listFirstCentres(database, { limit, today }) {
  const centres = sortCentres(await listRecords(database, "centres"));
  const firstCentres = centres.slice(0, limit);
  const countsById = await getCentreCounts(database, { centreIds: firstCentres.map(({ id }) => id), today });
  return {
    totalCount: centres.length,
    rows: firstCentres.map((centre) => ({ centre, counts: countsById.get(centre.id) })),
  };
}

export async function countCentres(database) {
  const [{ centreCount }] = await database.query("SELECT count(*) AS centreCount FROM centres WHERE deleted = 0");
  return centreCount;
}
