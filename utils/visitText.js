import clamp from "lodash/clamp";

import { countCompletedMonths } from "../domain/calendar";
import { t } from "../i18n";
import { formatEnum } from "./enumText";

const LAST_PREGNANCY_MONTH = 9;

/** Names a row of listDueVisits: "Day 7", "Month 4" or "Follow-up". */
export function formatDueVisitName({ purpose, newbornDay, dueDate, beneficiary }) {
  if (purpose === "newborn") return t("beneficiaries.newborn.day", { day: newbornDay });
  if (purpose !== "pregnancy" || !beneficiary.lmpDate) return formatEnum("visitPurpose", purpose);
  const month = clamp(countCompletedMonths(beneficiary.lmpDate, dueDate) + 1, 1, LAST_PREGNANCY_MONTH);
  return t("visits.pregnancyMonth", { month });
}
