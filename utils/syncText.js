// Text for the items of getUnsyncedItems.
import { findTranslation, t } from "../i18n";
import { formatFieldError } from "./errorText";
import { formatFieldLabel, formatRecordKind, formatRecordTitle } from "./recordText";

export function formatItemTitle({ collection, record }, names) {
  return formatRecordTitle(collection, record ?? {}, names);
}

export function formatItemKind({ isPhoto, collection, record }) {
  const kind = record ? formatRecordKind(collection, record) : t(`sync.collections.${collection}`);
  return isPhoto ? t("sync.queue.photoOf", { kind }) : kind;
}

export function formatRefusalReason({ isPhoto, error }) {
  const key = `sync.refusal.reasons.${isPhoto && error.code === "invalid" ? "invalidPhoto" : error.code}`;
  return findTranslation(key) ?? t("sync.refusal.reasons.other");
}

// The server sends no limits, which the forms' messages for a length or a range need.
function formatRefusedField(field, code) {
  return findTranslation(`sync.refusal.fieldErrors.${code}`) ?? formatFieldError(field, { code });
}

/** "Phone number: A phone number has 10 digits", for each refused field. */
export function listRefusedFieldMessages({ record, error }) {
  const messages = Object.entries(error.fieldErrors ?? {}).map(
    ([field, [code]]) => `${formatFieldLabel(field, record)}: ${formatRefusedField(field, code)}`,
  );
  return [...new Set(messages)];
}
