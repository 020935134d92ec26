import { z } from "zod";

import {
  DEVELOPMENT_LEVELS,
  DEVELOPMENTAL_AREAS,
  DOSES,
  ENTRY_KINDS,
  MEALS,
  MEASUREMENT_POSITIONS,
  RATION_UNITS,
  REFERRAL_FACILITIES,
  REFERRAL_OUTCOMES,
  SYMPTOMS,
} from "../enums";
import { LIMITS } from "../limits";
import {
  buildFailure,
  buildNonEmptyListField,
  buildNumberField,
  buildPastDateField,
  buildTextField,
  flagField,
  idField,
} from "./fields";

const hasValue = (value) => value !== undefined && value !== null;
const noteField = buildTextField(LIMITS.note).nullish();

/** `fieldsByType` maps each value of `data.type` to the fields of that type. */
function buildTypedSchema(fieldsByType) {
  const options = Object.entries(fieldsByType).map(([type, fields]) =>
    z.object({ type: z.literal(type), note: noteField, ...fields }),
  );
  return z.discriminatedUnion("type", options);
}

function buildMeasurementSchema(measurementFields, otherFields) {
  return z
    .object({ ...measurementFields, ...otherFields, note: noteField })
    .refine((data) => Object.keys(measurementFields).some((field) => hasValue(data[field])), buildFailure("required"));
}

function buildGrowthSchema(beneficiary) {
  const isAdult = beneficiary && beneficiary.type !== "child";
  return buildMeasurementSchema(
    {
      weightKg: buildNumberField(isAdult ? LIMITS.adultWeightKg : LIMITS.childWeightKg).nullish(),
      heightCm: buildNumberField(LIMITS.heightCm).nullish(),
      muacCm: buildNumberField(LIMITS.muacCm).nullish(),
    },
    { measurementPosition: z.enum(MEASUREMENT_POSITIONS).nullish(), hasOedema: z.boolean().nullish() },
  );
}

function buildPregnancyCheckSchema(data) {
  const systolic = buildNumberField(LIMITS.systolic);
  const diastolic = buildNumberField(LIMITS.diastolic).refine(
    (pressure) => !systolic.safeParse(data.systolic).success || pressure < data.systolic,
    buildFailure("invalid"),
  );
  const hasPressure = hasValue(data?.systolic) || hasValue(data?.diastolic);
  return buildMeasurementSchema({
    weightKg: buildNumberField(LIMITS.adultWeightKg).nullish(),
    haemoglobin: buildNumberField(LIMITS.haemoglobin).nullish(),
    ...(hasPressure && { systolic, diastolic }),
  });
}

export const RATION_FIELDS = { quantity: buildNumberField(LIMITS.rationQuantity), unit: z.enum(RATION_UNITS) };

const TYPED_SCHEMAS = {
  nutrition: buildTypedSchema({
    meal: { meals: buildNonEmptyListField(z.enum(MEALS)) },
    takeHomeRation: RATION_FIELDS,
  }),
  health: buildTypedSchema({
    immunization: { doses: buildNonEmptyListField(z.enum(DOSES)), isDateUnknown: z.boolean().nullish() },
    illness: { symptoms: buildNonEmptyListField(z.enum(SYMPTOMS)) },
    referral: { facility: z.enum(REFERRAL_FACILITIES), outcome: z.enum(REFERRAL_OUTCOMES).nullish() },
    checkUp: {},
  }),
  education: buildTypedSchema({
    attendance: { isPresent: z.boolean() },
    assessment: {
      levels: z
        .partialRecord(z.enum(DEVELOPMENTAL_AREAS), z.enum(DEVELOPMENT_LEVELS).nullish())
        .refine((levels) => Object.values(levels).some(hasValue), buildFailure("required")),
    },
  }),
};

function buildDataSchema({ kind, data }, beneficiary) {
  if (kind === "growth") return buildGrowthSchema(beneficiary);
  if (kind === "pregnancyCheck") return buildPregnancyCheckSchema(data);
  return ENTRY_KINDS.includes(kind) ? TYPED_SCHEMAS[kind] : z.object({});
}

function isKindApplicable(kind, { type }) {
  return type === "child" ? kind !== "pregnancyCheck" : kind !== "education";
}

export function buildEntrySchema(record, { today, beneficiary }) {
  return z.object({
    beneficiaryId: idField,
    kind: z
      .enum(ENTRY_KINDS)
      .refine((kind) => !beneficiary || isKindApplicable(kind, beneficiary), buildFailure("notApplicable")),
    date: buildPastDateField(today).refine(
      (date) => !beneficiary || date >= beneficiary.dob,
      buildFailure("beforeBirth"),
    ),
    data: buildDataSchema(record, beneficiary),
    isEnteredInError: flagField,
  });
}
