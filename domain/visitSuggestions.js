import sortBy from "lodash/sortBy";

import { COMPLEMENTARY_FEEDING_MONTHS } from "./age";
import { addDays, addMonths, countCompletedMonths, countDays } from "./calendar";
import { COUNSELLING_TOPICS_BY_STAGE } from "./enums";
import { NEWBORN_PERIOD_DAYS } from "./newbornVisits";
import { hasLiveBirth } from "./pregnancy";
import { getTypeOn } from "./statusChanges";

const FLAGGED_FOLLOW_UP_DAYS = 7;
const PURPOSE_BY_TYPE = { child: "growth", pregnant: "pregnancy", lactating: "postnatal" };
const TOPICS_WITHOUT_BABY = ["mothersDiet", "familyPlanning"];

/** Returns a key of COUNSELLING_TOPICS_BY_STAGE. */
export function getCounsellingStage(beneficiary, date) {
  const type = getTypeOn(beneficiary, date);
  if (type === "pregnant") return "pregnancy";
  const birthDate = type === "child" ? beneficiary.dob : beneficiary.deliveryDate;
  return countCompletedMonths(birthDate, date) < COMPLEMENTARY_FEEDING_MONTHS ? "underSixMonths" : "fromSixMonths";
}

/** Returns the topics of the stage, without those about a baby after a stillbirth. */
export function listCounsellingTopics(beneficiary, date) {
  if (getTypeOn(beneficiary, date) === "lactating" && !hasLiveBirth(beneficiary)) return TOPICS_WITHOUT_BABY;
  return COUNSELLING_TOPICS_BY_STAGE[getCounsellingStage(beneficiary, date)];
}

/** Returns a week after `date` for a flagged person, a month after it in pregnancy, and otherwise null. */
export function suggestNextDueDate(beneficiary, { date, isFlagged }) {
  if (isFlagged) return addDays(date, FLAGGED_FOLLOW_UP_DAYS);
  return getTypeOn(beneficiary, date) === "pregnant" ? addMonths(date, 1) : null;
}

/** Returns the purposes that fit the person's type on `date`. */
export function listVisitPurposes(beneficiary, date) {
  const type = getTypeOn(beneficiary, date);
  const birthDate = type === "child" ? beneficiary.dob : beneficiary.deliveryDate;
  const hasBaby = type === "child" || (type === "lactating" && hasLiveBirth(beneficiary));
  const hasNewborn = hasBaby && countDays(birthDate, date) <= NEWBORN_PERIOD_DAYS;
  return [...(hasNewborn ? ["newborn"] : []), PURPOSE_BY_TYPE[type], "followUp", "other"];
}

/** Returns the purpose of `dueVisit`, a row of listDueVisits, or without one the purpose that fits the person. */
export function suggestVisitPurpose(beneficiary, { date, dueVisit }) {
  if (dueVisit) return dueVisit.purpose;
  return PURPOSE_BY_TYPE[getTypeOn(beneficiary, date)];
}

/** Returns the overdue and today's rows of listDueVisits. Newborn visits lead, because their windows close within days. */
export function selectUrgentVisits(dueVisits) {
  return sortBy(
    dueVisits.filter(({ state }) => state !== "upcoming"),
    [({ purpose }) => purpose !== "newborn", "dueDate"],
  );
}
