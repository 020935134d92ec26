import { toBeneficiaryFields, toFormValues, validateBeneficiaryForm } from "../../domain/beneficiaryForm";
import { createRecord } from "../../domain/recordDefaults";
import { buildChild, buildPregnantWoman, CENTRE_ID, TODAY } from "../support/factories";

const NEW_RECORD = createRecord("beneficiaries", { centreId: CENTRE_ID, type: "child" });
const WOMAN_VALUES = { name: "Sunita", isDobEstimated: true, ageYears: "24" };

const fillValues = (record, values) => ({ ...toFormValues(record, TODAY), ...values });
const readFields = (record, values) => toBeneficiaryFields(fillValues(record, values), record, TODAY);
const listErrors = (record, values) => validateBeneficiaryForm(fillValues(record, values), record, TODAY);

test("reads an age typed as 3 years back as 3", () => {
  const fields = readFields(NEW_RECORD, { isDobEstimated: true, ageYears: "३" });

  expect(toFormValues({ ...NEW_RECORD, ...fields }, TODAY)).toMatchObject({ ageYears: "3", ageMonths: "0" });
});

test.each([
  ["child", buildChild({ dob: "2024-03-02", isDobEstimated: true }), "2024-03-02"],
  ["woman", buildPregnantWoman({ dob: "2000-03-10", isDobEstimated: true }), "2000-03-10"],
])("keeps the estimated date of birth of a %s whose age is not edited", (_, record, expectedDob) => {
  expect(readFields(record, {}).dob).toBe(expectedDob);
});

test("drops the values of another type", () => {
  const fields = readFields(NEW_RECORD, { type: "pregnant", sex: "male", motherId: "id", deliveryDate: "2026-06-01" });

  expect(fields).toMatchObject({ sex: null, motherId: null, deliveryDate: null, pregnancyOutcome: null });
});

test("stores no ID type without an ID number", () => {
  expect(readFields(NEW_RECORD, { idType: "rch", idNumber: " " })).toMatchObject({ idType: null, idNumber: null });
});

test("rejects an LMP date of the wrong year", () => {
  const errors = listErrors(NEW_RECORD, { ...WOMAN_VALUES, type: "pregnant", lmpDate: "2025-04-01" });

  expect(errors).toEqual({ lmpDate: { code: "tooOld" } });
});

test("accepts an edit of a long pregnancy whose LMP date is unchanged", () => {
  expect(listErrors(buildPregnantWoman({ lmpDate: "2025-04-01" }), { phone: "9876500001" })).toEqual({});
});

test("rejects a new lactating woman who would exit at once", () => {
  const errors = listErrors(NEW_RECORD, { ...WOMAN_VALUES, type: "lactating", deliveryDate: "2025-12-15" });

  expect(errors).toEqual({ deliveryDate: { code: "tooOld" } });
});
