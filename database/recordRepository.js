import isEqual from "lodash/isEqual";

import { getCollection } from "./collections";
import { updatePhotoAttachments } from "./photoAttachment";
import { enqueueRecord, isRecordQueued } from "./queueRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";

/** Runs a SELECT that returns the `body` column and parses each row into a record. */
export async function queryRecords(database, sql, params) {
  const rows = await database.query(sql, params);
  return rows.map(({ body }) => JSON.parse(body));
}

/** Returns the record, also a soft-deleted one, or null. */
export async function getRecord(database, collection, id) {
  const { table } = getCollection(collection);
  const [record] = await queryRecords(database, `SELECT body FROM ${table} WHERE id = ?`, [id ?? null]);
  return record ?? null;
}

/** Returns the non-deleted records that match `filters` (see selectRecords), in no particular order. */
export async function listRecords(database, collection, filters = {}) {
  const selection = selectRecords(collection, filters);
  const hasEmptyFilter = Object.values(filters).some((value) => isEqual(value, []));
  return hasEmptyFilter ? [] : (await queryRecordSets(database, { records: selection })).records;
}

async function getInheritedFields(tx, { centreSource }, record) {
  if (!centreSource || record.centreId) return {};
  const parentId = record[centreSource.idField];
  const parent = await getRecord(tx, centreSource.collection, parentId);
  if (!parent) throw new Error(`${centreSource.idField} "${parentId}" is not in "${centreSource.collection}"`);
  return { centreId: parent.centreId };
}

/** Returns the `updatedAt` of the edited version if a pull has replaced or removed that version since, else null. */
async function getOutdatedBase(tx, collection, record, storedRecord) {
  if (!record.updatedAt || record.updatedAt === storedRecord?.updatedAt) return null;
  return (await isRecordQueued(tx, collection, record.id ?? null)) ? null : record.updatedAt;
}

/**
 * Writes `record` and its queue item in one transaction and returns the stored record. Stored fields that `record`
 * lacks are kept. A form passes an `id` that it created once, so that repeated saves write one record.
 * If a pull replaced the version named by `record.updatedAt`, the server keeps the pulled version as a conflict.
 */
export async function saveRecord(database, collection, record) {
  const declaration = getCollection(collection);
  if (!declaration.isWritable) throw new Error(`Collection "${collection}" is pull-only`);

  return database.transaction(async (tx) => {
    const id = record.id ?? tx.createUuid();
    const storedRecord = await getRecord(tx, collection, id);
    const mergedRecord = storedRecord ? { ...storedRecord, ...record } : { ...record, createdBy: tx.userId };
    const savedRecord = {
      deleted: false,
      ...mergedRecord,
      ...(await getInheritedFields(tx, declaration, mergedRecord)),
      id,
      updatedAt: new Date(tx.getCurrentTime()).toISOString(),
      updatedBy: tx.userId,
    };
    const outdatedBase = await getOutdatedBase(tx, collection, record, storedRecord);

    await enqueueRecord(tx, collection, id);
    await tx.run(
      `INSERT INTO ${declaration.table} (id, body, base_updated_at) VALUES (?, ?, ?)
       ON CONFLICT (id) DO UPDATE
       SET body = excluded.body, base_updated_at = coalesce(excluded.base_updated_at, base_updated_at)`,
      [id, JSON.stringify(savedRecord), outdatedBase],
    );
    await updatePhotoAttachments(tx, collection, storedRecord, savedRecord);
    return savedRecord;
  });
}

/** Saves every `{ collection, record }` of `changes`, or none, and returns the stored records. */
export function saveRecords(database, changes) {
  return database.transaction(async (tx) => {
    const savedRecords = [];
    for (const { collection, record } of changes) savedRecords.push(await saveRecord(tx, collection, record));
    return savedRecords;
  });
}

const listChangedFields = (record, fields) =>
  Object.keys(fields).filter((field) => !isEqual(record[field] ?? null, fields[field] ?? null));

/**
 * Merges `fields` onto the current row and returns the stored record. Nothing is queued if no value changes.
 * A form passes all of its values and the `originalRecord` that it opened with. Then only the fields that the user
 * edited are written, and if a pull changed one of those meanwhile, the server keeps the pulled version as a conflict.
 */
export function updateRecord(database, collection, id, fields, { originalRecord } = {}) {
  return database.transaction(async (tx) => {
    const currentRecord = await getRecord(tx, collection, id);
    // The row leaves the phone when its centre leaves the user's scope; the edit is still queued for the server.
    const targetRecord = currentRecord ?? originalRecord;
    if (!targetRecord) throw new Error(`Record "${id}" is not in "${collection}"`);

    const openedRecord = originalRecord ?? targetRecord;
    const editedFields = listChangedFields(openedRecord, fields);
    const changedFields = listChangedFields(targetRecord, fields).filter((field) => editedFields.includes(field));
    if (changedFields.length === 0) return targetRecord;

    const isConcurrent = listChangedFields(openedRecord, targetRecord).some((field) => changedFields.includes(field));
    return saveRecord(tx, collection, {
      ...targetRecord,
      ...Object.fromEntries(changedFields.map((field) => [field, fields[field]])),
      updatedAt: isConcurrent ? openedRecord.updatedAt : targetRecord.updatedAt,
    });
  });
}

/**
 * Replaces stored records with versions that every device derives by itself, such as automatic status changes.
 * It neither queues them nor changes `updatedAt`. Read the records in the same transaction, so no edit is overwritten.
 */
export async function rewriteRecordsLocally(database, collection, records) {
  if (records.length === 0) return;
  const { table } = getCollection(collection);
  await database.run(
    `UPDATE ${table} SET body = json_set(derived.value, '$.updatedAt', body ->> 'updatedAt')
     FROM json_each(?) AS derived WHERE ${table}.id = derived.value ->> 'id'`,
    [JSON.stringify(records)],
  );
}
