import cloneDeep from "lodash/cloneDeep";
import isEqual from "lodash/isEqual";
import isPlainObject from "lodash/isPlainObject";
import set from "lodash/set";
import union from "lodash/union";

import { markConflictReviewed } from "../database/conflictRepository";
import { getRecord, updateRecord } from "../database/recordRepository";

/** @typedef {import("../api/schema").components["schemas"]["Conflict"]} Conflict */

// Nobody types these, so they are neither compared nor restored.
const DERIVED_FIELDS = [
  "updatedAt",
  "updatedBy",
  "createdBy",
  "centreId",
  "nutritionStatus",
  "score",
  "version",
  "earlierVersions",
  "data.zScores",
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
    return updateRecord(tx, collection, recordId, restoredRecord, { originalRecord });
  });
}
