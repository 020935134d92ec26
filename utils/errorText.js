import { findTranslation, hasTranslation, t } from "../i18n";
import { isDiskFullError } from "./isDiskFullError";

/**
 * Returns the message for a validation `error` of the field at `fieldPath`: its own `message`, else
 * `validation.fields.<field>.<code>`, else `validation.<code>`.
 */
export function formatFieldError(fieldPath, { code, message, ...limits }) {
  const fieldKey = `validation.fields.${fieldPath.split(".").at(-1)}.${code}`;
  const key = [fieldKey, `validation.${code}`].find(hasTranslation) ?? "validation.invalid";
  return message ?? t(key, limits);
}

/** Returns the message for a failure that users can act on, or null for a defect, which the caller reports. */
export function formatExpectedFailure(error) {
  if (isDiskFullError(error)) {
    return t("common.errors.storageFull");
  }
  return findTranslation(`common.errors.${error.code}`);
}

/** Returns the message for an error of the session manager, or null when `error` is not one. */
export function formatSessionError(error) {
  return findTranslation(`auth.errors.${error.code}`);
}
