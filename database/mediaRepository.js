import without from "lodash/without";

import { getCollection } from "./collections";
import { getRecord, updateRecord } from "./recordRepository";

// The smallest tables come first, because findPhotoOwner stops at the first match.
const OWNER_TYPES = ["centres", "monitoringRecords", "beneficiaries", "homeVisits"];
const MEDIA_COLUMNS =
  "key, local_uri AS localUri, owner_type AS ownerType, owner_id AS ownerId, error_code AS errorCode";

export async function addUnattachedPhoto(database, { key, localUri }) {
  await database.run("INSERT INTO unattached_photos (key, local_uri, captured_at) VALUES (?, ?, ?)", [
    key,
    localUri,
    database.getCurrentTime(),
  ]);
}

async function findPhotoOwner(database, key) {
  for (const ownerType of OWNER_TYPES) {
    const { table } = getCollection(ownerType);
    const [row] = await database.query(`SELECT id FROM ${table} WHERE instr(body, ?) LIMIT 1`, [key]);
    if (row) return { ownerType, ownerId: row.id };
  }
  return null;
}

/** A photo that no record on the phone uses, such as one in a conflict, stays until the next clean-up. */
export async function addDownloadedPhoto(database, { key, localUri }) {
  const { ownerType = "", ownerId = "" } = (await findPhotoOwner(database, key)) ?? {};
  await database.run("REPLACE INTO media (key, local_uri, owner_type, owner_id, uploaded) VALUES (?, ?, ?, ?, 1)", [
    key,
    localUri,
    ownerType,
    ownerId,
  ]);
}

/** @returns {Promise<"pending" | "refused" | "none">} "none" also for a photo in a form that is not saved yet. */
export async function getUploadStatus(database, key) {
  const [row] = await database.query("SELECT error_code AS errorCode FROM media WHERE key = ? AND uploaded = 0", [key]);
  if (!row) return "none";
  return row.errorCode ? "refused" : "pending";
}

/**
 * Returns the photos that the server has not confirmed, the latest first. `owner` is the record, or null once it has
 * left the phone. `errorCode` is null while the photo waits, else "forbidden", "invalid", "tooLarge", "missingParent"
 * or "fileMissing".
 *
 * @returns {Promise<{ key: string, ownerType: string, ownerId: string, owner: object | null, errorCode: string | null }[]>}
 */
export async function listUnuploadedPhotos(database) {
  const photos = await database.query(`SELECT ${MEDIA_COLUMNS} FROM media WHERE uploaded = 0 ORDER BY rowid DESC`);
  return Promise.all(
    photos.map(async (photo) => ({ ...photo, owner: await getRecord(database, photo.ownerType, photo.ownerId) })),
  );
}

/**
 * Returns a waiting photo whose owner has reached the server, or null.
 * The choice is random, so that a photo that always fails does not block the others.
 */
export async function getNextUpload(database) {
  const [photo] = await database.query(
    `SELECT ${MEDIA_COLUMNS} FROM media
     WHERE uploaded = 0 AND error_code IS NULL AND owner_id NOT IN (SELECT record_id FROM sync_queue)
     ORDER BY random() LIMIT 1`,
  );
  return photo ?? null;
}

export async function markPhotoUploaded(database, key) {
  await database.run("UPDATE media SET uploaded = 1 WHERE key = ?", [key]);
}

export async function markPhotoRefused(database, key, errorCode) {
  await database.run("UPDATE media SET error_code = ? WHERE key = ?", [errorCode, key]);
}

/** Makes a refused photo wait for the next sync again. */
export function retryRefusedPhoto(database, key) {
  return markPhotoRefused(database, key, null);
}

/** Deletes a refused photo and removes its key from its record, so that other phones stop requesting it. */
export function discardRefusedPhoto(database, key) {
  return database.transaction(async (tx) => {
    const [photo] = await tx.query(`SELECT ${MEDIA_COLUMNS} FROM media WHERE key = ? AND error_code IS NOT NULL`, [
      key,
    ]);
    if (!photo) return;
    await tx.run("DELETE FROM media WHERE key = ?", [key]);

    const owner = await getRecord(tx, photo.ownerType, photo.ownerId);
    // The server would refuse an edit of the owner for the same reason as a forbidden photo.
    if (!owner || photo.errorCode === "forbidden") return;
    if (owner.photoKey === key) await updateRecord(tx, photo.ownerType, owner.id, { photoKey: null });
    if (owner.photoKeys)
      await updateRecord(tx, photo.ownerType, owner.id, { photoKeys: without(owner.photoKeys, key) });
  });
}

const IS_USED_BY_OWNER = OWNER_TYPES.map(
  (ownerType) =>
    `EXISTS (SELECT 1 FROM ${getCollection(ownerType).table} WHERE id = owner_id AND deleted = 0 AND instr(body, key))`,
).join(" OR ");

/**
 * Deletes the rows of uploaded photos that no record on the phone uses or that exceed `maxCachedCount`, and of photos
 * captured before `capturedBefore` (epoch milliseconds) that neither a record nor a draft uses.
 * Returns the `localUri` of every remaining photo.
 */
export function removeUnusedPhotoRows(database, { capturedBefore, maxCachedCount }) {
  return database.transaction(async (tx) => {
    await tx.run(`DELETE FROM media WHERE uploaded = 1 AND NOT (${IS_USED_BY_OWNER})`);
    await tx.run(
      "DELETE FROM media WHERE rowid IN (SELECT rowid FROM media WHERE uploaded = 1 ORDER BY rowid DESC LIMIT -1 OFFSET ?)",
      [maxCachedCount],
    );
    await tx.run(
      `DELETE FROM unattached_photos
       WHERE captured_at < ? AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(value, unattached_photos.key))`,
      [capturedBefore],
    );
    const rows = await tx.query(
      "SELECT local_uri AS localUri FROM media UNION SELECT local_uri FROM unattached_photos",
    );
    return rows.map(({ localUri }) => localUri);
  });
}
