import get from "lodash/get";
import { z } from "zod";

import { isValidDate, toIndiaDate } from "../calendar";
import { LIMITS, PHONE_DIGIT_COUNT } from "../limits";

/** Returns the options of a refinement that fails with the field error `{ code, min, max }`. */
export function failWith(code, limit) {
  return { params: { code, ...limit }, abort: true };
}

const isBlank = (value) => value === undefined || value === null || (typeof value === "string" && !value.trim());
// The server counts code points, whereas String.length counts UTF-16 units.
const countCharacters = (text) => [...text.trim()].length;

export function textField(limit) {
  return z
    .string()
    .refine((text) => countCharacters(text) >= (limit.min ?? 0), failWith("tooShort", limit))
    .refine((text) => countCharacters(text) <= limit.max, failWith("tooLong", limit));
}

export function numberField(limit) {
  return z.number().refine((number) => number >= limit.min && number <= limit.max, failWith("outOfRange", limit));
}

export function nonEmptyListField(memberSchema) {
  return z.array(memberSchema).refine((members) => members.length > 0, failWith("required"));
}

export const dateField = z.string().refine(isValidDate, failWith("invalid"));

export function pastDateField(today) {
  return dateField.refine((date) => date <= today, failWith("futureDate"));
}

export function pastTimestampField(today) {
  return z.iso
    .datetime({ offset: true, abort: true })
    .refine((timestamp) => toIndiaDate(timestamp) <= today, failWith("futureDate"));
}

export const idField = z.string().min(1);
export const flagField = z.boolean().optional();
export const nameField = textField(LIMITS.name);
export const phoneField = z
  .string()
  .refine((phone) => /^\d+$/.test(phone) && phone.length === PHONE_DIGIT_COUNT, failWith("invalidPhone"));
export const photoKeysField = z
  .array(z.string())
  .refine((keys) => keys.length <= LIMITS.photoKeys.max, failWith("tooLong", LIMITS.photoKeys))
  .optional();
export const locationFields = {
  lat: numberField(LIMITS.latitude).nullish(),
  lng: numberField(LIMITS.longitude).nullish(),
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
