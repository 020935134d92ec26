import cloneDeep from "lodash/cloneDeep";
import isEqual from "lodash/isEqual";
import isPlainObject from "lodash/isPlainObject";
import set from "lodash/set";
import union from "lodash/union";

import { markConflictReviewed } from "../database/conflictRepository";
import { getRecord, updateRecord } from "../database/recordRepository";
import { REGISTER_FIELDS } from "../domain/dailyRegister";
import { applyGrowthResults } from "../domain/growth";
import { calculateMonitoringScore } from "../domain/monitoringScore";
import { hasPermission } from "../domain/permissions";

/** @typedef {import("../api/schema").components["schemas"]["Conflict"]} Conflict */

// Nobody types these, so they are neither compared nor restored.
const DERIVED_FIELDS = [
  "updatedAt",
  "updatedBy",
  "createdBy",
  "centreId",
  "lastSyncAt",
  "nutritionStatus",
  "score",
  "version",
  "earlierVersions",
  "data.zScores",
];

// The fields of a group are valid only together, so they are restored together.
const STATUS_FIELDS = ["status", "exitDate", "exitReason"];
const LINKED_FIELD_GROUPS = [
  STATUS_FIELDS,
  ["lat", "lng"],
  ["dob", "isDobEstimated"],
  ["idType", "idNumber"],
  ["type", "deliveryDate", "pregnancyOutcome"],
  ["data.quantity", "data.unit"],
  ["data.systolic", "data.diastolic"],
  ["data.heightCm", "data.measurementPosition"],
];

function compareVersions(winningVersion, losingVersion, parentPath) {
  return union(Object.keys(winningVersion), Object.keys(losingVersion)).flatMap((key) => {
    const path = [...parentPath, key];
    const field = path.join(".");
    const winningValue = winningVersion[key] ?? null;
    const losingValue = losingVersion[key] ?? null;
    if (DERIVED_FIELDS.includes(field) || isEqual(winningValue, losingValue)) return [];
    if (isPlainObject(winningValue) && isPlainObject(losingValue)) {
      return compareVersions(winningValue, losingValue, path);
    }
    return [{ field, path, winningValue, losingValue }];
  });
}

/**
 * Returns the fields in which the two versions differ. A nested `field` is dotted, as in `data.weightKg`.
 * @param {Conflict} conflict
 * @returns {{ field: string, path: string[], winningValue: unknown, losingValue: unknown }[]}
 */
export function listDifferingFields({ winningVersion, losingVersion }) {
  return compareVersions(winningVersion, losingVersion, []);
}

/** Returns `field` and the fields that have to be restored with it. */
export function listLinkedFields({ winningVersion, losingVersion }, field) {
  // A closed day has no attendance or meals.
  if (winningVersion.isOpen !== losingVersion.isOpen) return REGISTER_FIELDS;
  return LINKED_FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];
}

/** Returns the differing fields whose losing value the server would accept from `user`. */
export function listRestorableFields(conflict, currentRecord, user) {
  const versions = [currentRecord, conflict.losingVersion];
  const canDelete = hasPermission(user, "deleteRecords");
  if (currentRecord.deleted && !canDelete) return [];
  const isStatusLocked =
    versions.some(({ status }) => status === "deceased") && !hasPermission(user, "changeDeceasedStatus");
  const lockedFields = [...(canDelete ? [] : ["deleted"]), ...(isStatusLocked ? STATUS_FIELDS : [])];
  return listDifferingFields(conflict)
    .map(({ field }) => field)
    .filter((field) => !lockedFields.includes(field));
}

async function recomputeResults(tx, collection, record) {
  if (collection === "monitoringRecords")
    return { ...record, score: calculateMonitoringScore(record.items, record.answers) };
  const beneficiary = collection === "entries" && (await getRecord(tx, "beneficiaries", record.beneficiaryId));
  return beneficiary ? applyGrowthResults(record, beneficiary) : record;
}

/**
 * Writes the losing values of `fields` (names from listDifferingFields) onto the current record as an ordinary edit,
 * marks the conflict as reviewed and returns the record. An administrator's phone may lack the record; the edit is
 * then based on the winning version.
 * @param {Conflict} conflict
 */
export function restoreLosingFields(database, conflict, fields) {
  const { collection, recordId, winningVersion } = conflict;
  return database.transaction(async (tx) => {
    const originalRecord = (await getRecord(tx, collection, recordId)) ?? winningVersion;
    const restoredRecord = cloneDeep(originalRecord);
    for (const { field, path, losingValue } of listDifferingFields(conflict)) {
      if (fields.includes(field)) set(restoredRecord, path, losingValue);
    }
    await markConflictReviewed(tx, conflict.id);
    return updateRecord(tx, collection, recordId, await recomputeResults(tx, collection, restoredRecord), {
      originalRecord,
    });
  });
}
