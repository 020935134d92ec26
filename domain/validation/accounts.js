import { z } from "zod";

import { normalizeIdentifier } from "../normalization";
import { buildFailure, collectErrors, idField, nameField, phoneField } from "./fields";

export const CODE_DIGIT_COUNT = 8;
export const MIN_PASSWORD_LENGTH = 8;

const emailField = z.email().max(254);
const userSchema = z.object({ name: nameField, phone: phoneField, email: emailField.nullable(), regionId: idField });
const identifierSchema = z.object({
  identifier: z
    .string()
    .refine((text) => z.union([phoneField, emailField]).safeParse(normalizeIdentifier(text)).success),
});
const codeSchema = z.object({
  code: z.string().refine((code) => code.length === CODE_DIGIT_COUNT, buildFailure("tooShort")),
});

// Like validateRecord, each function returns `{ [field]: { code, min?, max? } }`.

export const validateUserDetails = (details) => collectErrors(userSchema, details);

export const validateIdentifier = (values) => collectErrors(identifierSchema, values);

export const validateCode = (values) => collectErrors(codeSchema, values);

/** The server also refuses common passwords, with the code `tooCommon`. */
export function validateNewPassword({ password, repeatedPassword }) {
  if ([...password].length < MIN_PASSWORD_LENGTH) return { password: { code: "tooShort", min: MIN_PASSWORD_LENGTH } };
  return repeatedPassword === password ? {} : { repeatedPassword: { code: "mismatch" } };
}
