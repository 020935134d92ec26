import { randomUUID } from "node:crypto";
import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import sortBy from "lodash/sortBy";
import { z } from "zod";
import { WRITABLE_COLLECTIONS } from "../../database/collections";
import { Refusal } from "./Refusal";
import { findViolation, isParentMissing } from "./constraints";
import { canWrite } from "./permissions";
import { assertParentsUnchanged, assertValid, buildRecord, deriveFields } from "./recordBuilder";
import { getScope } from "./scope";

const CLOCK_TOLERANCE_MS = 60_000;
const COLLECTION_NAMES = WRITABLE_COLLECTIONS.map(({ name }) => name);
const SERVER_SET_FIELDS = ["updatedAt", "updatedBy", "createdBy", "nutritionStatus", "score"];

const timestampSchema = z.iso.datetime({ offset: true });
const changeSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  id: z.guid(),
  payload: z.looseObject({}),
  updatedAt: timestampSchema,
  baseUpdatedAt: timestampSchema.nullish(),
  sequenceNumber: z.int().nullish(),
});

function correctTimestamp(updatedAt, sentAt) {
  const now = Date.now();
  const clockOffset = sentAt ? now - Date.parse(sentAt) : 0;
  const shift = Math.abs(clockOffset) > CLOCK_TOLERANCE_MS ? clockOffset : 0;
  return new Date(Math.min(Date.parse(updatedAt) + shift, now)).toISOString();
}

function checkRecord(store, user, collection, record) {
  const storedRecord = store.getRecord(collection, record.id);
  // Only an administrator can have a new centre waiting in her queue.
  if (user.role !== "admin" && record.centreId && !store.getRecord("centres", record.centreId))
    throw new Refusal(403, "forbidden");
  if (isParentMissing(store, record)) throw new Refusal(409, "missingParent");
  if (!canWrite(getScope(store, user), collection, record, storedRecord)) throw new Refusal(403, "forbidden");
  assertParentsUnchanged(record, storedRecord);
  assertValid(store, collection, record);
  const violation = findViolation(store, collection, record);
  if (violation) throw new Refusal(409, violation, violation === "duplicateCode" ? { code: ["duplicate"] } : {});
}

function renewChangeTime(store, collection, id) {
  const { record, deviceId } = store.getRow(collection, id);
  store.saveRecord(collection, record, deviceId);
}

function replaceRecord(store, collection, record, deviceId) {
  const storedRecord = store.getRecord(collection, record.id);
  const earliestTime = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : -Infinity;
  const updatedAt = new Date(Math.max(Date.parse(record.updatedAt), earliestTime)).toISOString();
  const hasMoved = storedRecord && ["regionId", "parentId"].some((field) => record[field] !== storedRecord[field]);
  if (hasMoved) store.moveCount += 1;
  store.saveRecord(collection, { ...record, updatedAt }, deviceId);
}

function saveConflict(store, collection, winningVersion, losingVersion) {
  if (isEqual(omit(winningVersion, SERVER_SET_FIELDS), omit(losingVersion, SERVER_SET_FIELDS))) return null;
  const conflict = {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    collection,
    recordId: winningVersion.id,
    winningVersion,
    losingVersion,
    winningUserId: winningVersion.updatedBy ?? null,
    losingUserId: losingVersion.updatedBy ?? null,
  };
  store.saveRecord("conflicts", conflict);
  return conflict;
}

/** Stores `record` or keeps the stored version, and returns the conflict if the edits were concurrent. */
function mergeRecord(store, { collection, baseUpdatedAt }, record, deviceId) {
  const storedRow = store.getRow(collection, record.id);
  const isSequential =
    !storedRow || baseUpdatedAt === storedRow.record.updatedAt || (deviceId && deviceId === storedRow.deviceId);
  if (!isSequential && record.updatedAt <= storedRow.record.updatedAt) {
    renewChangeTime(store, collection, record.id);
    return saveConflict(store, collection, storedRow.record, record);
  }
  replaceRecord(store, collection, record, deviceId);
  return isSequential ? null : saveConflict(store, collection, record, storedRow.record);
}

/** Applies one change and returns its conflict or null. Throws a Refusal. */
function applyChange(store, user, change, { deviceId, sentAt }) {
  const { collection, id, sequenceNumber } = change;
  const sequenceKey = `${deviceId}/${id}`;
  const isNumbered = Boolean(deviceId) && typeof sequenceNumber === "number";
  if (isNumbered && sequenceNumber <= store.sequenceNumbers.get(sequenceKey)) {
    renewChangeTime(store, collection, id);
    return null;
  }

  const record = buildRecord(store, user, { ...change, updatedAt: correctTimestamp(change.updatedAt, sentAt) });
  checkRecord(store, user, collection, record);
  if (isNumbered) store.sequenceNumbers.set(sequenceKey, sequenceNumber);
  return mergeRecord(store, change, deriveFields(store, collection, record), deviceId);
}

/** Returns `changes` with every parent before its children, also within a collection (a mother before her baby). */
function sortParentsFirst(changes) {
  const getDepth = (change, visitedChanges = []) => {
    const { parentId, motherId, previousRecordId } = change?.payload ?? {};
    const parents = changes.filter(
      (other) =>
        other?.id && [parentId, motherId, previousRecordId].includes(other.id) && !visitedChanges.includes(other),
    );
    return Math.max(0, ...parents.map((parent) => 1 + getDepth(parent, [...visitedChanges, parent])));
  };
  return sortBy(changes, [(change) => COLLECTION_NAMES.indexOf(change?.collection), (change) => getDepth(change)]);
}

/** Returns the response of POST /sync/push. */
export function pushChanges(store, user, request) {
  const result = { accepted: [], conflicts: [], errors: [] };
  const seenKeys = new Set();
  for (const change of sortParentsFirst(request.changes)) {
    try {
      if (!changeSchema.safeParse(change).success) throw new Refusal(400, "invalid");
      const key = `${change.collection}/${change.id}`;
      if (seenKeys.has(key)) throw new Refusal(400, "invalid", { id: ["duplicate"] });
      seenKeys.add(key);
      const conflict = applyChange(store, user, change, request);
      result.accepted.push(change.id);
      if (conflict) result.conflicts.push(conflict);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, fieldErrors } = error;
      result.errors.push({ collection: change?.collection ?? null, id: change?.id ?? null, status, code, fieldErrors });
    }
  }
  return result;
}
