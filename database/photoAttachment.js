import compact from "lodash/compact";
import difference from "lodash/difference";

function listPhotoKeys(record) {
  return compact([record?.photoKey, ...(record?.photoKeys ?? [])]);
}

/**
 * Queues the upload of the photos that a save adds to a record, and cancels that of the photos that it removes.
 * A photo gets its owner only here, so one from a discarded form is never uploaded and never counts as unsynced.
 */
export async function updatePhotoAttachments(tx, collection, previousRecord, record) {
  const [previousKeys, keys] = [previousRecord, record].map(listPhotoKeys);

  for (const key of difference(keys, previousKeys)) {
    await tx.run(
      `INSERT INTO media (key, local_uri, owner_type, owner_id)
       SELECT key, local_uri, ?, ? FROM unattached_photos WHERE key = ?`,
      [collection, record.id, key],
    );
    await tx.run("DELETE FROM unattached_photos WHERE key = ?", [key]);
  }
  for (const key of difference(previousKeys, keys)) {
    await tx.run("DELETE FROM media WHERE key = ? AND owner_id = ? AND uploaded = 0", [key, record.id]);
  }
}
