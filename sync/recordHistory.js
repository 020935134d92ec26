import isEqual from "lodash/isEqual";
import isPlainObject from "lodash/isPlainObject";

import { requestHistoryPage } from "../api/historyApi";
import { getReferencedNames } from "../database/recordNameRepository";

// Automatic status changes write these without a log entry, so the previous logged value may be outdated.
const AUTOMATIC_FIELDS = ["type", "status", "exitDate", "exitReason"];

function expandField(field, { version, previousVersion }) {
  if (!previousVersion || !isPlainObject(version[field])) return [field];
  const keys = Object.keys(version[field]).filter((key) => !isEqual(version[field][key], previousVersion[field][key]));
  return keys.length > 0 ? keys.map((key) => `${field}.${key}`) : [field];
}

/**
 * Returns `[{ field, hasPreviousValue }]`. A nested `field` is dotted, as in `facilities.toilet`.
 * @param {import("../api/schema").components["schemas"]["HistoryEntry"]} entry
 */
export function listFieldChanges(entry) {
  const hasPreviousVersion = entry.previousVersion !== null && entry.outcome !== "lostConflict";
  return entry.changedFields
    .flatMap((field) => expandField(field, entry))
    .map((field) => ({ field, hasPreviousValue: hasPreviousVersion && !AUTOMATIC_FIELDS.includes(field) }));
}

/** Returns `{ entries, nextCursor }`. Each entry has the `names` of the records that its versions refer to. */
export async function loadHistoryPage({ apiClient, database }, query) {
  const { entries, nextCursor } = await requestHistoryPage(apiClient, query);
  const versions = entries.flatMap(({ version, previousVersion }) => [version, previousVersion ?? {}]);
  const names = await getReferencedNames(database, versions);
  return { entries: entries.map((entry) => ({ ...entry, names })), nextCursor };
}
