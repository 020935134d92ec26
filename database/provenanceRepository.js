import { getSyncStatuses } from "./queueRepository";
import { getRecord } from "./recordRepository";

/** Returns the `authorName` and `syncStatus` of `record`, each possibly null. It reads `users` and `sync_queue`. */
export async function getProvenance(database, record) {
  const author = await getRecord(database, "users", record.createdBy);
  const syncStatuses = await getSyncStatuses(database);
  return { authorName: author?.name ?? null, syncStatus: syncStatuses.get(record.id) ?? null };
}
