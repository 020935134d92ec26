import get from "lodash/get";
import { z } from "zod";

import { isValidDate, toIndiaDate } from "../calendar";
import { LIMITS, PHONE_DIGIT_COUNT } from "../limits";

/** Returns the options of a refinement that fails with the field error `{ code, min, max }`. */
export function buildFailure(code, limit) {
  return { params: { code, ...limit }, abort: true };
}

const isBlank = (value) => value === undefined || value === null || (typeof value === "string" && !value.trim());
// The server counts code points, whereas String.length counts UTF-16 units.
const countCharacters = (text) => [...text.trim()].length;

export function buildTextField(limit) {
  return z
    .string()
    .refine((text) => countCharacters(text) >= (limit.min ?? 0), buildFailure("tooShort", limit))
    .refine((text) => countCharacters(text) <= limit.max, buildFailure("tooLong", limit));
}

export function buildNumberField(limit) {
  return z.number().refine((number) => number >= limit.min && number <= limit.max, buildFailure("outOfRange", limit));
}

export function buildNonEmptyListField(memberSchema) {
  return z.array(memberSchema).refine((members) => members.length > 0, buildFailure("required"));
}

export const dateField = z.string().refine(isValidDate, buildFailure("invalid"));

export function buildPastDateField(today) {
  return dateField.refine((date) => date <= today, buildFailure("futureDate"));
}

export function buildPastTimestampField(today) {
  return z.iso
    .datetime({ offset: true, abort: true })
    .refine((timestamp) => toIndiaDate(timestamp) <= today, buildFailure("futureDate"));
}

export const idField = z.string().min(1);
export const flagField = z.boolean().optional();
export const nameField = buildTextField(LIMITS.name);
export const phoneField = z
  .string()
  .refine((phone) => /^\d+$/.test(phone) && phone.length === PHONE_DIGIT_COUNT, buildFailure("invalidPhone"));
export const photoKeysField = z
  .array(z.string())
  .refine((keys) => keys.length <= LIMITS.photoKeys.max, buildFailure("tooLong", LIMITS.photoKeys))
  .optional();
export const locationFields = {
  lat: buildNumberField(LIMITS.latitude).nullish(),
  lng: buildNumberField(LIMITS.longitude).nullish(),
};

/** Returns the first error of each failing field of `values` as `{ [fieldPath]: { code, min?, max? } }`. */
export function collectErrors(schema, values) {
  const errors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const isMissing = isBlank(get(values, issue.path));
    errors[issue.path.join(".")] ??= isMissing ? { code: "required" } : (issue.params ?? { code: "invalid" });
  }
  return errors;
}
