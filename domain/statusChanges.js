import { addMonths, toIndiaDate } from "./calendar";
import { AUTOMATIC_EXIT_REASONS } from "./enums";

const CHILD_EXIT_MONTHS = 72;
const LACTATION_MONTHS = 6;

/** Returns whether a user, rather than a rule, ended the enrolment. */
export function hasManualStatus({ status, exitReason }) {
  if (status === "active") return false;
  return status !== "exited" || !AUTOMATIC_EXIT_REASONS.includes(exitReason);
}

/** Includes a death that a worker has reported and a supervisor has not confirmed yet. */
export function hasDied({ status, exitReason }) {
  return status === "deceased" || exitReason === "death";
}

/** Returns the past or future `{ exitDate, exitReason }` that the rules name, or null during a pregnancy. */
function getAutomaticExit({ type, dob, deliveryDate, pregnancyOutcome }) {
  if (type === "child") return { exitDate: addMonths(dob, CHILD_EXIT_MONTHS), exitReason: "turnedSix" };
  if (!deliveryDate) return null;
  if (pregnancyOutcome === "pregnancyLoss") return { exitDate: deliveryDate, exitReason: "pregnancyLoss" };
  return { exitDate: addMonths(deliveryDate, LACTATION_MONTHS), exitReason: "lactationEnded" };
}

function deriveTypeFields({ type, lmpDate, deliveryDate, pregnancyOutcome }) {
  if (type === "child") return {};
  // Without an LMP date there is no pregnancy to return to; validation then asks for the delivery date.
  if (!deliveryDate) return lmpDate ? { type: "pregnant", pregnancyOutcome: null } : {};
  if (pregnancyOutcome === "pregnancyLoss") return { type: "pregnant" };
  return { type: "lactating", pregnancyOutcome: pregnancyOutcome ?? "liveBirth" };
}

function deriveStatusFields(beneficiary, today) {
  if (hasManualStatus(beneficiary)) return {};
  const exit = getAutomaticExit(beneficiary);
  if (exit && exit.exitDate <= today) return { status: "exited", ...exit };
  return { status: "active", exitDate: null, exitReason: null };
}

/**
 * Returns `beneficiary` with the type and status that its dates imply on `today`, or the same object when nothing
 * changes. The result depends on the dates alone, so the phone and the server arrive at the same record.
 */
export function applyStatusChanges(beneficiary, today) {
  const fields = { ...deriveTypeFields(beneficiary), ...deriveStatusFields(beneficiary, today) };
  const isUnchanged = Object.keys(fields).every((field) => fields[field] === beneficiary[field]);
  return isUnchanged ? beneficiary : { ...beneficiary, ...fields };
}

/** Returns the first day, past or future, on which the beneficiary is no longer enrolled, or null if none is known. */
export function getExitDate(beneficiary) {
  const automaticDate = getAutomaticExit(beneficiary)?.exitDate ?? null;
  if (!hasManualStatus(beneficiary)) return automaticDate;
  const manualDate = beneficiary.exitDate ?? toIndiaDate(beneficiary.updatedAt);
  return automaticDate !== null && automaticDate < manualDate ? automaticDate : manualDate;
}

/** Returns whether the beneficiary is active on `today`, also when an automatic exit has not been stored yet. */
export function isActive(beneficiary, today) {
  return !beneficiary.deleted && deriveStatusFields(beneficiary, today).status === "active";
}

/** Returns whether the beneficiary was registered and had not left on `date`. */
export function isEnrolledOn(beneficiary, date) {
  if (beneficiary.deleted || date < beneficiary.registrationDate) return false;
  const exitDate = getExitDate(beneficiary);
  return exitDate === null || date < exitDate;
}

export function getTypeOn({ type, deliveryDate, pregnancyOutcome }, date) {
  if (type === "child" || !deliveryDate) return type;
  return date < deliveryDate || pregnancyOutcome === "pregnancyLoss" ? "pregnant" : "lactating";
}
