import isEmpty from "lodash/isEmpty";

import { estimateDob, getAge } from "./age";
import { normalizeCompactText, normalizePhone, normalizeText, parseDecimal } from "./normalization";
import { getPregnancyWeek } from "./pregnancy";
import { applyStatusChanges } from "./statusChanges";
import { validateRecord } from "./validation";

const MAX_PREGNANCY_WEEKS = 45;

/** Returns the values of the beneficiary form for `record`, which is stored or holds the defaults of a new one. */
export function toFormValues(record, today) {
  const age = record.dob && record.isDobEstimated ? getAge(record.dob, today) : null;
  return {
    type: record.type,
    name: record.name ?? "",
    // Women usually know their age but not their date of birth.
    isDobEstimated: record.dob ? record.isDobEstimated : record.type !== "child",
    dob: record.dob ?? null,
    ageYears: age ? String(age.years) : "",
    ageMonths: age ? String(age.months) : "",
    sex: record.sex,
    motherId: record.motherId,
    guardianName: record.guardianName ?? "",
    phone: record.phone ?? "",
    lmpDate: record.lmpDate,
    deliveryDate: record.deliveryDate,
    pregnancyOutcome: record.pregnancyOutcome ?? "liveBirth",
    idType: record.idType ?? (record.idNumber ? "other" : "aadhaar"),
    idNumber: record.idNumber ?? "",
    socialCategory: record.socialCategory,
    hasDisability: record.hasDisability,
    photoKeys: record.photoKey ? [record.photoKey] : [],
  };
}

/** An age that still matches the stored date of birth keeps that date, so saving again never shifts it. */
function readDob({ type, isDobEstimated, dob, ageYears, ageMonths }, record, today) {
  if (!isDobEstimated) return dob;
  const isChild = type === "child";
  const age = { years: parseDecimal(ageYears), months: isChild ? parseDecimal(ageMonths) : null };
  if (age.years === null && age.months === null) return null;

  const storedAge = record.dob ? getAge(record.dob, today) : null;
  const isUnchanged = storedAge?.years === (age.years ?? 0) && (!isChild || storedAge.months === (age.months ?? 0));
  return isUnchanged ? record.dob : estimateDob(age, today);
}

/** A new pregnant woman has no delivery yet; the form of a stored woman offers both dates for correction. */
export function hasDeliveryField(type, record) {
  return type === "lactating" || (type === "pregnant" && Boolean(record.updatedAt));
}

function readTypeFields(values, record) {
  const { type, sex, motherId, lmpDate } = values;
  if (type === "child") return { sex, motherId, lmpDate: null, deliveryDate: null, pregnancyOutcome: null };
  const deliveryDate = hasDeliveryField(type, record) ? values.deliveryDate : null;
  return {
    sex: record.type === "child" ? null : record.sex,
    motherId: null,
    lmpDate,
    deliveryDate,
    pregnancyOutcome: deliveryDate ? values.pregnancyOutcome : null,
  };
}

/** Returns the record fields for the form's `values`. `record` is the one that toFormValues received. */
export function toBeneficiaryFields(values, record, today) {
  const idNumber = normalizeCompactText(values.idNumber) || null;
  return {
    type: values.type,
    name: normalizeText(values.name),
    dob: readDob(values, record, today),
    isDobEstimated: values.isDobEstimated,
    guardianName: normalizeText(values.guardianName) || null,
    phone: normalizePhone(values.phone),
    idType: idNumber && values.idType,
    idNumber,
    socialCategory: values.socialCategory,
    hasDisability: values.hasDisability,
    photoKey: values.photoKeys[0] ?? null,
    ...readTypeFields(values, record),
  };
}

/** Catches dates that the server accepts but that are almost surely mistyped, usually in the year. */
function findImplausibleDates(beneficiary, record, today) {
  const { type, status, lmpDate, deliveryDate } = beneficiary;
  if (type === "lactating" && !record.updatedAt && status !== "active") return { deliveryDate: { code: "tooOld" } };
  const hasNewLmpDate = type !== "child" && lmpDate && lmpDate !== record.lmpDate;
  if (hasNewLmpDate && getPregnancyWeek(lmpDate, deliveryDate ?? today) > MAX_PREGNANCY_WEEKS) {
    return { lmpDate: { code: "tooOld" } };
  }
  return {};
}

/** Returns the errors of the form's `values`, as validateRecord does. An error of the typed age is under `dob`. */
export function validateBeneficiaryForm(values, record, today) {
  const beneficiary = { ...record, ...toBeneficiaryFields(values, record, today) };
  // Clearing the delivery date of a woman with an LMP date returns her to her pregnancy.
  const canBePregnant = record.updatedAt && beneficiary.type === "lactating" && beneficiary.lmpDate;
  const errors = validateRecord("beneficiaries", canBePregnant ? { ...beneficiary, type: "pregnant" } : beneficiary, {
    today,
  });
  return isEmpty(errors) ? findImplausibleDates(applyStatusChanges(beneficiary, today), record, today) : errors;
}
