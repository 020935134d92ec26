import mapValues from "lodash/mapValues";

import { validateRecord } from "../../domain/validation";
import cases from "../cases/validation.json";
import * as factories from "../support/factories";

const { buildChild, buildGrowthEntry, buildMonitoringRecord, buildTemplate, buildVisit, TODAY } = factories;
const context = { today: TODAY, beneficiary: buildChild() };

test.each(cases)("$title", ({ collection, payload, today, beneficiary, template, expectedErrors }) => {
  const errors = validateRecord(collection, payload, { today, beneficiary, template });

  expect(mapValues(errors, "code")).toEqual(expectedErrors);
});

test.each([
  ["buildRegion", "regions"],
  ["buildCentre", "centres"],
  ["buildChild", "beneficiaries"],
  ["buildPregnantWoman", "beneficiaries"],
  ["buildLactatingWoman", "beneficiaries"],
  ["buildGrowthEntry", "entries"],
  ["buildNutritionEntry", "entries"],
  ["buildHealthEntry", "entries"],
  ["buildImmunizationEntry", "entries"],
  ["buildEducationEntry", "entries"],
  ["buildPregnancyCheckEntry", "entries"],
  ["buildVisit", "homeVisits"],
  ["buildTemplate", "checklistTemplates"],
  ["buildMonitoringRecord", "monitoringRecords"],
  ["buildDailyRegister", "dailyRegisters"],
])("accepts the whole record of %s", (factoryName, collection) => {
  expect(validateRecord(collection, factories[factoryName](), { today: TODAY })).toEqual({});
});

test("names the range of a value outside its limits", () => {
  const errors = validateRecord("entries", buildGrowthEntry({ data: { weightKg: 115 } }), context);

  expect(errors).toEqual({ "data.weightKg": { code: "outOfRange", min: 0.5, max: 40 } });
});

test("reports missing fields together with a rule between two fields", () => {
  const errors = validateRecord("beneficiaries", buildChild({ name: " ", sex: null, dob: "2019-01-01" }), context);

  expect(errors).toEqual({
    name: { code: "required" },
    sex: { code: "required" },
    dob: { code: "tooOld", min: 0, max: 5 },
  });
});

test("rejects a measurement that could not be parsed", () => {
  const errors = validateRecord("entries", buildGrowthEntry({ data: { muacCm: NaN } }), context);

  expect(errors).toEqual({ "data.muacCm": { code: "invalid" } });
});

test("rejects a malformed timestamp", () => {
  expect(validateRecord("homeVisits", buildVisit({ date: "noon" }), context)).toEqual({ date: { code: "invalid" } });
});

test("requires one level in an assessment", () => {
  const entry = factories.buildEducationEntry({ data: { type: "assessment", levels: {} } });

  expect(validateRecord("entries", entry, context)).toEqual({ "data.levels": { code: "required" } });
});

test("rejects a template version that never existed", () => {
  const record = buildMonitoringRecord({ items: [], templateVersion: 2 });

  const errors = validateRecord("monitoringRecords", record, { today: TODAY, template: buildTemplate() });

  expect(errors).toEqual({ templateVersion: { code: "invalid" } });
});
