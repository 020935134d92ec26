import { COMPLEMENTARY_FEEDING_MONTHS, PRESCHOOL_START_MONTHS } from "../age";
import { countCompletedMonths } from "../calendar";
import { hasLiveBirth } from "../pregnancy";
import { getExitDate, getTypeOn, hasDied } from "../statusChanges";
import { isInPeriod } from "./period";

function getAgeBand(dob, date) {
  const ageMonths = countCompletedMonths(dob, date);
  if (ageMonths < COMPLEMENTARY_FEEDING_MONTHS) return "underSixMonths";
  return ageMonths < PRESCHOOL_START_MONTHS ? "sixMonthsToThreeYears" : "threeToSixYears";
}

export function countEnrolled(tally, { enrolled, period }) {
  for (const beneficiary of enrolled) {
    const { id, type, sex, dob } = beneficiary;
    tally.add(`beneficiaries.${getTypeOn(beneficiary, period.endDate)}`, id);
    if (type === "child") tally.add(`${sex === "female" ? "girls" : "boys"}.${getAgeBand(dob, period.endDate)}`, id);
  }
}

/** A family that returns gets a new record with the same dates, which is not a second birth. */
function countBirth(tally, beneficiary, { beneficiariesById, period }) {
  const { id, type, dob, deliveryDate, pregnancyOutcome, previousRecordId } = beneficiary;
  const previousRecord = beneficiariesById.get(previousRecordId);
  if (type === "child") {
    if (isInPeriod(dob, period) && !previousRecord) tally.add("changes.births", id);
  } else if (isInPeriod(deliveryDate, period) && previousRecord?.deliveryDate !== deliveryDate) {
    if (hasLiveBirth(beneficiary)) tally.add("changes.liveDeliveries", id);
    if (pregnancyOutcome === "stillbirth") tally.add("changes.stillbirths", id);
  }
}

function countExit(tally, beneficiary, { period }) {
  const exitDate = getExitDate(beneficiary);
  if (!isInPeriod(exitDate, period) || exitDate < beneficiary.registrationDate) return;
  tally.add("changes.exits", beneficiary.id);

  // A death after an automatic exit is not the reason for that exit.
  if (hasDied(beneficiary) && (beneficiary.exitDate ?? exitDate) === exitDate)
    tally.add("changes.deaths", beneficiary.id);
}

export function countChanges(tally, context) {
  for (const beneficiary of context.beneficiariesById.values()) {
    if (isInPeriod(beneficiary.registrationDate, context.period)) tally.add("changes.registrations", beneficiary.id);
    countBirth(tally, beneficiary, context);
    countExit(tally, beneficiary, context);
  }
}
