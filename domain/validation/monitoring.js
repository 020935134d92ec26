import uniqBy from "lodash/uniqBy";
import { z } from "zod";

import { getVersionItems } from "../checklistTemplates";
import { ANSWER_TYPES } from "../enums";
import { LIMITS } from "../limits";
import {
  collectErrors,
  failWith,
  flagField,
  idField,
  nameField,
  nonEmptyListField,
  numberField,
  pastTimestampField,
  photoKeysField,
  textField,
} from "./fields";

const versionField = z.int().min(1);

const itemSchema = z.object({
  key: z.string().min(1),
  label: textField(LIMITS.itemLabel),
  labelHindi: textField({ max: LIMITS.itemLabel.max }).nullish(),
  answerType: z.enum(ANSWER_TYPES),
  weight: numberField(LIMITS.itemWeight),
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
    nameHindi: textField({ max: LIMITS.name.max }).optional(),
    version: versionField,
    items: nonEmptyListField(itemSchema)
      .refine((items) => items.length <= LIMITS.checklistItems.max, failWith("tooLong", LIMITS.checklistItems))
      .refine((items) => uniqBy(items, "key").length === items.length, failWith("duplicate")),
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
    templateVersion: versionField.refine(() => items !== null, failWith("invalid")),
    answers: z.object(Object.fromEntries(answerFields)),
    date: pastTimestampField(today),
    observations: textField(LIMITS.observations).optional(),
    photoKeys: photoKeysField,
  });
}
