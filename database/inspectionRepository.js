import keyBy from "lodash/keyBy";
import orderBy from "lodash/orderBy";
import sortBy from "lodash/sortBy";

import { getMonth, toIndiaDate } from "../domain/calendar";
import { findPreviousInspection, listCentreTemplates } from "../domain/inspections";
import { getNameSortKey } from "../domain/nameOrder";
import { createRecord } from "../domain/recordDefaults";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { getProvenance } from "./provenanceRepository";
import { getRecord, listRecords, queryRecords, saveRecord, updateRecord } from "./recordRepository";
import { selectRecords } from "./recordSelections";
import { loadRegionTree } from "./regionRepository";

export const INSPECTION_TABLES = [
  "regions",
  "centres",
  "centre_downloads",
  "checklist_templates",
  "monitoring_records",
  "users",
  "sync_queue",
];

/** Selects inspections without their checklists and answers, which are most of a record's size. */
export function selectInspectionScores(filters) {
  const fields = ["id", "centreId", "templateId", "date", "score", "updatedAt"];
  return selectRecords("monitoringRecords", filters, { fields });
}

/** The draft of a new inspection is kept per centre and template, and that of a correction per record. */
export function getInspectionDraftKey({ centreId, templateId, recordId }) {
  return recordId ? `inspectionCorrection:${recordId}` : `inspection:${centreId}:${templateId}`;
}

async function listInspectionDrafts(database) {
  const rows = await database.query("SELECT key FROM drafts WHERE key GLOB 'inspection:*'");
  return rows.map(({ key }) => {
    const [, centreId, templateId] = key.split(":");
    return { centreId, templateId };
  });
}

/**
 * Returns `{ centre, storedRecord, inspections, templates }`, or null if the centre or the record `recordId` is missing
 * or deleted. `templates` are those that apply to the centre, retired ones included, each with `hasDraft`.
 */
export async function getInspectionFormData(database, { centreId, recordId }) {
  const [centre] = await listRecords(database, "centres", { id: centreId });
  const inspections = await listRecords(database, "monitoringRecords", { centreId });
  const storedRecord = inspections.find(({ id }) => id === recordId) ?? null;
  if (!centre || (recordId && !storedRecord)) return null;

  const regionTree = await loadRegionTree(database);
  const templates = listCentreTemplates(await listRecords(database, "checklistTemplates"), centre, regionTree);
  const drafts = (await listInspectionDrafts(database)).filter((draft) => draft.centreId === centreId);
  const hasDraft = ({ id }) => drafts.some(({ templateId }) => templateId === id);
  return {
    centre,
    storedRecord,
    inspections,
    templates: templates.map((template) => ({ ...template, hasDraft: hasDraft(template) })),
  };
}

/**
 * Returns `{ inspection, previousInspection, centre, template, authorName, syncStatus }`, or null if the record is
 * missing or deleted. `template` is null when it belongs to a region outside the user's scope.
 */
export async function getInspectionResult(database, { recordId }) {
  const [inspection] = await listRecords(database, "monitoringRecords", { id: recordId });
  const centre = await getRecord(database, "centres", inspection?.centreId);
  if (!centre) return null;

  const { centreId, templateId } = inspection;
  const inspections = await listRecords(database, "monitoringRecords", { centreId });
  return {
    inspection,
    previousInspection: findPreviousInspection(inspections, inspection),
    centre,
    template: await getRecord(database, "checklistTemplates", templateId),
    ...(await getProvenance(database, inspection)),
  };
}

/** Returns the centre's `rows` of `{ inspection, template, authorName }`, newest first, and `hasDraft`. */
export async function getInspectionHistory(database, { centreId }) {
  const inspections = await listRecords(database, "monitoringRecords", { centreId });
  const templatesById = keyBy(await listRecords(database, "checklistTemplates"), "id");
  const authors = await listRecords(database, "users", { id: inspections.map(({ createdBy }) => createdBy) });
  const authorsById = keyBy(authors, "id");
  return {
    rows: orderBy(inspections, ["date", "updatedAt"], ["desc", "desc"]).map((inspection) => ({
      inspection,
      template: templatesById[inspection.templateId] ?? null,
      authorName: authorsById[inspection.createdBy]?.name ?? null,
    })),
    hasDraft: (await listInspectionDrafts(database)).some((draft) => draft.centreId === centreId),
  };
}

function listLatestInspections(database, centreIds) {
  return queryRecords(
    database,
    `SELECT body FROM monitoring_records WHERE id IN (
       SELECT (SELECT id FROM monitoring_records WHERE centre_id = value AND deleted = 0 ORDER BY date DESC LIMIT 1)
       FROM json_each(?))`,
    [JSON.stringify(centreIds)],
  );
}

/**
 * Returns the `centreCount` of the downloaded ones of `centreIds`, and as `rows` those without an inspection in the
 * month of `today`: `{ centre, lastInspection, hasDraft }`, drafts first and then the longest uninspected.
 */
export async function getDueInspections(database, { centreIds, today }) {
  const heldIds = (await listDownloadedCentreIds(database)).filter((id) => centreIds.includes(id));
  const centres = await listRecords(database, "centres", { id: heldIds });
  const inspectionsByCentreId = keyBy(await listLatestInspections(database, heldIds), "centreId");
  const draftsByCentreId = keyBy(await listInspectionDrafts(database), "centreId");

  const rows = centres
    .map((centre) => ({
      centre,
      lastInspection: inspectionsByCentreId[centre.id] ?? null,
      hasDraft: centre.id in draftsByCentreId,
    }))
    .filter(({ lastInspection }) => !lastInspection || getMonth(toIndiaDate(lastInspection.date)) < getMonth(today));
  return {
    centreCount: centres.length,
    rows: sortBy(rows, [
      (row) => !row.hasDraft,
      (row) => row.lastInspection?.date ?? "",
      (row) => getNameSortKey(row.centre),
    ]),
  };
}

/** Stores a new inspection, or the edited `fields` of `originalRecord`. */
export function saveInspection(database, fields, originalRecord) {
  if (originalRecord) return updateRecord(database, "monitoringRecords", originalRecord.id, fields, { originalRecord });
  return saveRecord(database, "monitoringRecords", createRecord("monitoringRecords", fields));
}
