import { t } from "../i18n";
import { formatBriefDate } from "./dateText";

export const TONE_BY_DOSE_STATE = {
  given: "normal",
  due: "moderate",
  overdue: "severe",
  upcoming: "information",
  notRecorded: "neutral",
  noLongerPossible: "neutral",
};

/** "At birth", "6 weeks", "9 months", "5 years" for a group of groupDosesByAge. */
export function formatDueAge({ days, months }, beneficiary) {
  if (beneficiary.type !== "child") return t(days === 0 ? "vaccines.ages.firstVisit" : "vaccines.ages.secondVisit");
  if (!months) return days === 0 ? t("vaccines.ages.birth") : t("vaccines.ages.weeks", { age: days / 7 });
  return months % 12 === 0
    ? t("vaccines.ages.years", { age: months / 12 })
    : t("vaccines.ages.months", { age: months });
}

/** Returns the line below a dose's name, or null when its state says it all. */
export function formatDoseDetail({ dose, state, dueDate, givenDate, isOptional }, today) {
  if (state === "given") return givenDate ? formatBriefDate(givenDate, today) : t("vaccines.dateUnknown");
  if (isOptional) return t(dose === "tdBooster" ? "vaccines.boosterHint" : "vaccines.endemicHint");
  const date = formatBriefDate(dueDate, today);
  if (state === "upcoming") return t("vaccines.dueFrom", { date });
  return state === "due" || state === "overdue" ? t("vaccines.dueSince", { date }) : null;
}
