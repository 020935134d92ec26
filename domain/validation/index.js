import { buildBeneficiarySchema } from "./beneficiaries";
import { buildCentreSchema, buildDailyRegisterSchema, buildRegionSchema } from "./centres";
import { buildEntrySchema } from "./entries";
import { collectErrors } from "./fields";
import { buildHomeVisitSchema } from "./homeVisits";
import { buildMonitoringRecordSchema, buildTemplateSchema } from "./monitoring";

// A schema is built per record so that a rule between two fields is a refinement of one of them. zod skips the
// refinements of an object once any field fails, which would hide errors from a form.
const SCHEMA_BUILDERS = {
  regions: buildRegionSchema,
  centres: buildCentreSchema,
  checklistTemplates: buildTemplateSchema,
  beneficiaries: buildBeneficiarySchema,
  entries: buildEntrySchema,
  homeVisits: buildHomeVisitSchema,
  monitoringRecords: buildMonitoringRecordSchema,
  dailyRegisters: buildDailyRegisterSchema,
};

/**
 * Returns every failing field of `record` as `{ [fieldPath]: { code, min?, max? } }`, or `{}` when it is valid.
 * A blank optional field is null. `context` is `{ today, beneficiary, template }`: an entry or visit is checked against
 * its `beneficiary`, and a monitoring record without `items` against its `template`.
 */
export function validateRecord(collection, record, context) {
  return collectErrors(SCHEMA_BUILDERS[collection](record, context), record);
}
