import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";

import { reviseTemplate } from "../domain/checklistTemplates";
import { canEditTemplate } from "../domain/inspections";
import { sortByName } from "../domain/nameOrder";
import { createRecord } from "../domain/recordDefaults";
import { getRecord, listRecords, saveRecord, updateRecord } from "./recordRepository";
import { loadRegionTree } from "./regionRepository";

export const TEMPLATE_TABLES = ["regions", "checklist_templates"];

/** Returns `{ template, regionName, canEdit }` for every template that the administrator of `regionId` sees, by name. */
export async function listTemplateRows(database, { regionId }) {
  const regionTree = await loadRegionTree(database);
  const templates = await listRecords(database, "checklistTemplates");
  return sortByName(templates).map((template) => ({
    template,
    regionName: regionTree.regionsById[template.regionId]?.name ?? null,
    canEdit: canEditTemplate(template, { regionId }, regionTree),
  }));
}

/** Returns one row of listTemplateRows, or null. */
export async function getTemplateRow(database, { templateId, regionId }) {
  const rows = await listTemplateRows(database, { regionId });
  return rows.find(({ template }) => template.id === templateId) ?? null;
}

export function createTemplate(database, fields) {
  return saveRecord(database, "checklistTemplates", createRecord("checklistTemplates", fields));
}

/** Applies the `fields` that differ from `originalRecord` to the stored template, which a pull may have revised since. */
export function updateTemplate(database, originalRecord, fields) {
  const editedFields = pickBy(fields, (value, field) => !isEqual(value, originalRecord[field]));
  return database.transaction(async (tx) => {
    const storedTemplate = (await getRecord(tx, "checklistTemplates", originalRecord.id)) ?? originalRecord;
    const revisedTemplate = reviseTemplate(storedTemplate, editedFields);
    return updateRecord(tx, "checklistTemplates", originalRecord.id, revisedTemplate, { originalRecord });
  });
}
