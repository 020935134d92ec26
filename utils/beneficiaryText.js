import { getAge } from "../domain/age";
import { getPregnancyWeek } from "../domain/pregnancy";
import { t } from "../i18n";
import { formatBriefDate } from "./dateText";
import { formatEnum } from "./enumText";
import { joinParts } from "./text";

const MAX_MONTHS_IN_DAYS = 1;
const VISIBLE_ID_CHARACTER_COUNT = 4;

export const TONE_BY_FINDING_LEVEL = { normal: "normal", mild: "moderate", moderate: "moderate", severe: "severe" };

/** "9 days", "7 months", "2 years", "3 y 4 m"; from six years on, whole years. */
export function formatAge(dob, today) {
  const { years, months, totalMonths, totalDays } = getAge(dob, today);
  if (totalDays <= 0) return t("beneficiaries.age.bornToday");
  if (totalMonths <= MAX_MONTHS_IN_DAYS) return t("beneficiaries.age.days", { count: totalDays });
  if (years === 0) return t("beneficiaries.age.months", { count: months });
  if (months === 0 || years >= 6) return t("beneficiaries.age.years", { count: years });
  return t("beneficiaries.age.yearsAndMonths", { years, months });
}

/** "Boy · 3 y 4 m", "29 weeks pregnant" or "Delivered 1 January". */
export function describeBeneficiary(beneficiary, today) {
  const { type, status, sex, dob, lmpDate, deliveryDate, pregnancyOutcome } = beneficiary;
  if (type === "child") {
    return joinParts(
      formatEnum("sex", sex),
      formatAge(dob, status === "deceased" ? (beneficiary.exitDate ?? today) : today),
    );
  }
  if (deliveryDate) {
    const key = pregnancyOutcome === "pregnancyLoss" ? "pregnancyEnded" : "delivered";
    return t(`beneficiaries.description.${key}`, { date: formatBriefDate(deliveryDate, today) });
  }
  if (status !== "active") return formatEnum("beneficiaryType", type);
  return t("beneficiaries.description.weeksPregnant", { count: getPregnancyWeek(lmpDate, today) });
}

/** Names a Finding of domain/risk.js with its reading: "MUAC 11.0 cm", "Severe anaemia (Hb 6.5)". */
export function formatFinding({ reason, level, values }) {
  return t(`beneficiaries.findings.${reason}`, {
    ...values,
    level: t(`beneficiaries.levels.${level}`),
    muacCm: values.muacCm?.toFixed(1),
  });
}

/** "•••• 1234" */
export function formatMaskedId(idNumber) {
  return `•••• ${idNumber.slice(-VISIBLE_ID_CHARACTER_COUNT)}`;
}
