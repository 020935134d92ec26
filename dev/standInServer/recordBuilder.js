import mapValues from "lodash/mapValues";
import omit from "lodash/omit";
import { getToday, toIndiaDate } from "../../domain/calendar";
import { getVersionItems } from "../../domain/checklistTemplates";
import { getNutritionStatus } from "../../domain/growth";
import { calculateMonitoringScore } from "../../domain/monitoringScore";
import { createRecord } from "../../domain/recordDefaults";
import { applyStatusChanges } from "../../domain/statusChanges";
import { validateRecord } from "../../domain/validation";
import { Refusal } from "./Refusal";

const IMMUTABLE_FIELDS = ["centreId", "beneficiaryId"];

/** Returns the pushed payload with its defaults, its authors and, for an entry or visit, its beneficiary's centre. */
export function buildRecord(store, user, { collection, id, payload, updatedAt }) {
  const record = createRecord(collection, { ...payload, id, updatedAt }, toIndiaDate(updatedAt));
  const defaults = createRecord(collection);
  if ("updatedBy" in defaults) record.updatedBy = user.id;
  if ("createdBy" in defaults) record.createdBy = store.getRecord(collection, id)?.createdBy ?? user.id;
  if ("centreId" in defaults)
    record.centreId = store.getRecord("beneficiaries", record.beneficiaryId)?.centreId ?? null;
  if (collection === "centres") record.lastSyncAt = store.getRecord(collection, id)?.lastSyncAt ?? null;
  if (collection === "checklistTemplates") record.regionId ??= user.regionId;
  return record;
}

function getRuleContext(store, record) {
  return {
    today: getToday(),
    beneficiary: store.getRecord("beneficiaries", record.beneficiaryId),
    template: store.getRecord("checklistTemplates", record.templateId),
  };
}

export function assertValid(store, collection, record) {
  const errors = validateRecord(
    collection,
    omit(record, collection === "monitoringRecords" ? "items" : []),
    getRuleContext(store, record),
  );
  if (Object.keys(errors).length > 0)
    throw new Refusal(
      400,
      "invalid",
      mapValues(errors, ({ code }) => [code]),
    );
}

export function assertParentsUnchanged(record, storedRecord) {
  const changedField = storedRecord && IMMUTABLE_FIELDS.findLast((field) => record[field] !== storedRecord[field]);
  if (changedField) throw new Refusal(400, "invalid", { [changedField]: ["immutable"] });
}

/** Returns the valid `record` with the fields that the server computes instead of trusting the device. */
export function deriveFields(store, collection, record) {
  const { today, beneficiary, template } = getRuleContext(store, record);
  switch (collection) {
    case "beneficiaries":
      return applyStatusChanges(record, today);
    case "entries": {
      const muacCm = record.kind === "growth" ? record.data.muacCm : null;
      return { ...record, nutritionStatus: getNutritionStatus({ dob: beneficiary.dob, date: record.date, muacCm }) };
    }
    case "monitoringRecords": {
      const items = getVersionItems(template, record.templateVersion);
      return { ...record, items, score: calculateMonitoringScore(items, record.answers) };
    }
    default:
      return record;
  }
}
