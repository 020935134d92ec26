import { addDays } from "../../domain/calendar";
import { createEntry, getWorkingDay, isEnrolled } from "./history";

const MONTHLY_ILLNESS_PROBABILITY = 0.07;
const REFERRAL_PROBABILITY = 0.25;
const SYMPTOM_SETS = [["fever"], ["fever", "cough"], ["diarrhoea"], ["diarrhoea", "vomiting"], ["cough"], ["rash"]];

function createHealthEntry(context, record, date, data) {
  return createEntry(context, record, { kind: "health", date, data });
}

function generateEpisode(context, record, date) {
  const { random } = context;
  const illness = createHealthEntry(context, record, date, { type: "illness", symptoms: random.pickOne(SYMPTOM_SETS) });
  if (!random.isTrue(REFERRAL_PROBABILITY)) return [illness];
  const facility = random.pickOne(["subCentre", "phc", "chc"]);
  const outcome = random.isTrue(0.8) ? "treated" : "didNotGo";
  return [illness, createHealthEntry(context, record, date, { type: "referral", facility, outcome })];
}

/** Returns a child's illnesses and referrals. A severely malnourished child has an open referral. */
export function generateIllnessEntries(context, { record, condition }) {
  const { random, months, today } = context;
  const entries = months
    .filter(() => random.isTrue(MONTHLY_ILLNESS_PROBABILITY))
    .map((month) => getWorkingDay(month, random.getInteger(1, 27)))
    .filter((date) => isEnrolled(context, record, date))
    .flatMap((date) => generateEpisode(context, record, date));
  if (condition !== "severe") return entries;

  const data = { type: "referral", facility: "nrc", outcome: "pending", note: "Family agreed to go this week." };
  return [...entries, createHealthEntry(context, record, addDays(today, -2), data)];
}
