// What the Sync tab lists, with the names that its text needs.
import partition from "lodash/partition";

import { WRITABLE_COLLECTIONS } from "./collections";
import { listUnreviewedConflicts } from "./conflictRepository";
import { listUnuploadedPhotos, retryRefusedPhoto } from "./mediaRepository";
import { getReferencedNames, NAME_TABLES } from "./recordNameRepository";
import { getRecord } from "./recordRepository";
import { listUnsyncedRecords, retryRefusedRecord } from "./unsyncedRecordRepository";

export const UNSYNCED_ITEM_TABLES = ["sync_queue", "media", ...NAME_TABLES];
export const CONFLICT_TABLES = [
  ...["conflicts", "reviewed_conflicts", "users"],
  ...WRITABLE_COLLECTIONS.map(({ table }) => table),
];

function toPhotoItem({ key, ownerType, owner, errorCode }) {
  const error = errorCode && { code: errorCode, fieldErrors: {} };
  return { id: key, isPhoto: true, isNew: true, collection: ownerType, record: owner, error };
}

/**
 * An item is a result of listUnsyncedRecords, or a photo in the same shape: its `id` is the photo's key and its
 * `record` the owner, or null once that has left the phone.
 */
export async function getUnsyncedItems(database) {
  const items = [...(await listUnsyncedRecords(database)), ...(await listUnuploadedPhotos(database)).map(toPhotoItem)];
  const names = await getReferencedNames(database, items.map(({ record }) => record).filter(Boolean));
  const [refusedItems, waitingItems] = partition(items, "error");
  const [waitingPhotos, waitingRecords] = partition(waitingItems, "isPhoto");
  return { refusedItems, waitingRecords, waitingPhotos, names };
}

export function retryRefusedItems(database, items) {
  return database.transaction(async (tx) => {
    for (const { isPhoto, collection, id } of items) {
      await (isPhoto ? retryRefusedPhoto(tx, id) : retryRefusedRecord(tx, collection, id));
    }
  });
}

/** Returns the newest `maxCount` conflicts, each with its `currentRecord` (the winning version if the phone lacks it). */
export async function getConflictOverview(database, { maxCount } = {}) {
  const conflicts = await Promise.all(
    (await listUnreviewedConflicts(database)).slice(0, maxCount).map(async (conflict) => ({
      ...conflict,
      currentRecord: (await getRecord(database, conflict.collection, conflict.recordId)) ?? conflict.winningVersion,
    })),
  );
  const records = conflicts.flatMap((conflict) => [
    { ...conflict.winningVersion, updatedBy: conflict.winningUserId },
    { ...conflict.losingVersion, updatedBy: conflict.losingUserId },
    conflict.currentRecord,
  ]);
  return { conflicts, names: await getReferencedNames(database, records) };
}
