import uniqBy from "lodash/uniqBy";
import { z } from "zod";

import { getVersionItems } from "../checklistTemplates";
import { ANSWER_TYPES } from "../enums";
import { LIMITS } from "../limits";
import {
  buildFailure,
  buildNonEmptyListField,
  buildNumberField,
  buildPastTimestampField,
  buildTextField,
  collectErrors,
  flagField,
  idField,
  nameField,
  photoKeysField,
} from "./fields";

const versionField = z.int().min(1);

const itemSchema = z.object({
  key: z.string().min(1),
  label: buildTextField(LIMITS.itemLabel),
  labelHindi: buildTextField({ max: LIMITS.itemLabel.max }).nullish(),
  answerType: z.enum(ANSWER_TYPES),
  weight: buildNumberField(LIMITS.itemWeight),
});

const ANSWER_SCHEMAS = {
  yesNo: z.enum(["yes", "no", "notApplicable"]),
  score: z.union([z.literal("notApplicable"), z.int().min(LIMITS.itemScore.min).max(LIMITS.itemScore.max)]),
};

/** Returns the errors of one item of a template, in the form of validateRecord. */
export function validateChecklistItem(item) {
  return collectErrors(itemSchema, item);
}

export function buildTemplateSchema() {
  return z.object({
    name: nameField,
    nameHindi: buildTextField({ max: LIMITS.name.max }).optional(),
    version: versionField,
    items: buildNonEmptyListField(itemSchema)
      .refine((items) => items.length <= LIMITS.checklistItems.max, buildFailure("tooLong", LIMITS.checklistItems))
      .refine((items) => uniqBy(items, "key").length === items.length, buildFailure("duplicate")),
    regionId: idField.nullish(),
    isRetired: flagField,
  });
}

/** A record is checked against the items it carries, and without them against its version of `template`. */
function getRecordItems(record, template) {
  if (record.items?.length > 0) return record.items;
  return template ? getVersionItems(template, record.templateVersion) : [];
}

export function buildMonitoringRecordSchema(record, { today, template }) {
  const items = getRecordItems(record, template);
  const answerFields = (items ?? []).map(({ key, answerType }) => [key, ANSWER_SCHEMAS[answerType]]);
  return z.object({
    centreId: idField,
    templateId: idField,
    templateVersion: versionField.refine(() => items !== null, buildFailure("invalid")),
    answers: z.object(Object.fromEntries(answerFields)),
    date: buildPastTimestampField(today),
    observations: buildTextField(LIMITS.observations).optional(),
    photoKeys: photoKeysField,
  });
}
