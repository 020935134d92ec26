import { z } from "zod";

import { getAge } from "../age";
import { isValidDate } from "../calendar";
import {
  AUTOMATIC_EXIT_REASONS,
  BENEFICIARY_STATUSES,
  BENEFICIARY_TYPES,
  ID_TYPES,
  MANUAL_EXIT_REASONS,
  PREGNANCY_OUTCOMES,
  SEXES,
  SOCIAL_CATEGORIES,
} from "../enums";
import { AADHAAR_DIGIT_COUNT, LIMITS } from "../limits";
import {
  buildFailure,
  buildPastDateField,
  buildTextField,
  dateField,
  flagField,
  idField,
  nameField,
  phoneField,
} from "./fields";

const aadhaarField = z
  .string()
  .refine((digits) => /^\d+$/.test(digits) && digits.length === AADHAAR_DIGIT_COUNT, buildFailure("invalid"));

const requireIf = (isRequired, schema) => (isRequired ? schema : schema.nullish());

/** The age limits hold on the registration date, so a record stays valid as the person grows older. */
function buildDobField({ type, registrationDate }, today) {
  const limit = type === "child" ? LIMITS.childAgeYears : LIMITS.womanAgeYears;
  const getYears = (dob) => getAge(dob, isValidDate(registrationDate) ? registrationDate : today).years;
  return buildPastDateField(today)
    .refine((dob) => type === "child" || getYears(dob) >= limit.min, buildFailure("tooYoung", limit))
    .refine((dob) => getYears(dob) <= limit.max, buildFailure("tooOld", limit));
}

function buildDeliveryDateField({ lmpDate }, today) {
  return buildPastDateField(today).refine(
    (date) => !isValidDate(lmpDate) || date >= lmpDate,
    buildFailure("dateOrder"),
  );
}

export function buildBeneficiarySchema(record, { today }) {
  const needsDeliveryDate = record.type === "lactating" || record.pregnancyOutcome === "pregnancyLoss";
  return z.object({
    centreId: idField,
    type: z.enum(BENEFICIARY_TYPES),
    name: nameField,
    dob: BENEFICIARY_TYPES.includes(record.type) ? buildDobField(record, today) : buildPastDateField(today),
    status: z.enum(BENEFICIARY_STATUSES).optional(),
    sex: requireIf(record.type === "child", z.enum(SEXES)),
    motherId: idField.nullish(),
    guardianName: nameField.nullish(),
    phone: phoneField.nullish(),
    idType: z.enum(ID_TYPES).nullish(),
    idNumber: (record.idType === "aadhaar" ? aadhaarField : buildTextField(LIMITS.idNumber)).nullish(),
    lmpDate: requireIf(record.type === "pregnant", buildPastDateField(today)),
    deliveryDate: requireIf(needsDeliveryDate, buildDeliveryDateField(record, today)),
    pregnancyOutcome: z.enum(PREGNANCY_OUTCOMES).nullish(),
    registrationDate: buildPastDateField(today).nullish(),
    // A phone whose clock is ahead derives an automatic exit too early; it is derived again on every write.
    exitDate: (AUTOMATIC_EXIT_REASONS.includes(record.exitReason) ? dateField : buildPastDateField(today)).nullish(),
    exitReason: z.enum([...MANUAL_EXIT_REASONS, ...AUTOMATIC_EXIT_REASONS]).nullish(),
    socialCategory: z.enum(SOCIAL_CATEGORIES).nullish(),
    previousRecordId: idField.nullish(),
    isDobEstimated: flagField,
    hasDisability: flagField,
    isVaccineCardCopied: flagField,
  });
}
