import orderBy from "lodash/orderBy";
import uniq from "lodash/uniq";

import { toIndiaDate } from "../domain/calendar";
import { listChildAttendance } from "./attendanceRepository";
import { getSyncStatuses } from "./queueRepository";
import { getRecord, listRecords } from "./recordRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";

/**
 * @typedef {object} TimelineItem
 * @property {string} id
 * @property {string} kind An entry kind, "visit" or "attendance".
 * @property {string} date
 * @property {object} record The entry, the home visit, or one month of listAttendanceMonths.
 * @property {?string} authorName Null when the author is not in this user's directory.
 * @property {?("pending" | "refused")} syncStatus
 */

export const TIMELINE_TABLES = ["beneficiaries", "entries", "homeVisits", "dailyRegisters", "users", "sync_queue"];

async function addProvenance(database, items) {
  const authors = await listRecords(database, "users", { id: uniq(items.map(({ record }) => record.createdBy)) });
  const namesById = new Map(authors.map(({ id, name }) => [id, name]));
  const syncStatuses = await getSyncStatuses(database);
  return items.map((item) => ({
    ...item,
    authorName: namesById.get(item.record.createdBy) ?? null,
    syncStatus: syncStatuses.get(item.id) ?? null,
  }));
}

const toEntryItem = (record) => ({ id: record.id, kind: record.kind, date: record.date, record });
const toVisitItem = (record) => ({ id: record.id, kind: "visit", date: toIndiaDate(record.date), record });
const toAttendanceItem = (record) => ({ id: record.month, kind: "attendance", date: record.lastDate, record });

/** @returns {Promise<TimelineItem[]>} Newest first. */
export async function listTimelineItems(database, { beneficiaryId }) {
  const { children, entries, visits } = await queryRecordSets(database, {
    children: selectRecords("beneficiaries", { id: beneficiaryId, type: "child" }),
    entries: selectRecords("entries", { beneficiaryId }),
    visits: selectRecords("homeVisits", { beneficiaryId }),
  });
  const attendanceMonths = children.length > 0 ? await listChildAttendance(database, children[0]) : [];
  const items = [...entries.map(toEntryItem), ...visits.map(toVisitItem), ...attendanceMonths.map(toAttendanceItem)];
  return addProvenance(database, orderBy(items, ["date", "record.updatedAt", "id"], ["desc", "desc", "desc"]));
}

/** @returns {Promise<?TimelineItem>} Null when the entry is deleted or not on this phone. */
export async function getEntryItem(database, { entryId }) {
  const entry = await getRecord(database, "entries", entryId);
  if (!entry || entry.deleted) return null;
  const [item] = await addProvenance(database, [toEntryItem(entry)]);
  return item;
}
