import mapValues from "lodash/mapValues";

import { findTranslation, hasTranslation, t } from "../i18n";
import { formatTimestamp } from "./dateText";
import { formatEnum } from "./enumText";
import { formatCount, joinParts } from "./text";

/** "1,840 centres"; `noun` is a key of admin.counts. */
export function formatItemCount(noun, count) {
  return t(`admin.counts.${noun}`, { count, number: formatCount(count) });
}

/** "4 regions · 100 centres · 12 users", without the counts that are zero. */
export function formatRegionCounts({ regionCount, centreCount, userCount }) {
  const counts = Object.entries({ regions: regionCount, centres: centreCount, users: userCount });
  const parts = counts.map(([noun, count]) => count > 0 && formatItemCount(noun, count));
  return joinParts(...parts) || t("admin.regions.empty");
}

/** The name of a single centre, else the number of centres. */
export function formatCentres(centres) {
  if (centres.length === 0) return t("admin.users.noCentre");
  return centres.length === 1 ? centres[0].name : formatItemCount("centres", centres.length);
}

/** "Worker · Rampur 1" */
export function formatAssignment({ role, regionName, centres }) {
  return joinParts(formatEnum("role", role), role === "admin" ? regionName : formatCentres(centres));
}

export function formatLastSync({ lastSyncAt }, today) {
  return lastSyncAt
    ? t("admin.users.synced", { time: formatTimestamp(lastSyncAt, today) })
    : t("admin.users.neverSynced");
}

/** "1234 5678" */
export function formatCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Returns the message for a refusal of an account or user route, or null for any other error. */
export function formatAdminError(error) {
  return findTranslation(`admin.errors.${error.code}`);
}

/** Gives each `{ code }` of `errors` the message in admin.fieldErrors, where there is one. */
export function addFieldMessages(errors) {
  return mapValues(errors, (error, field) => {
    const key = `admin.fieldErrors.${field}.${error.code}`;
    return hasTranslation(key) ? { ...error, message: t(key, error) } : error;
  });
}

/** Converts the `fieldErrors` of a RequestError for `getSubmitErrors` of useValidatedForm. */
export function getServerFieldErrors({ fieldErrors }) {
  return addFieldMessages(mapValues(fieldErrors, ([code]) => ({ code })));
}
