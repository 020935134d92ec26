import groupBy from "lodash/groupBy";

import { assessGrowthEntry, isInMuacAgeRange, isInZScoreAgeRange } from "../growth";
import { classifyAnaemia } from "../pregnancy";
import { listEntriesOfKind } from "../records";

// `field` names the indicator's level in the result of assessGrowthEntry. Stunting is chronic, so it is never urgent.
const INDICATORS = [
  { name: "muac", field: "nutritionStatus", isInAgeRange: isInMuacAgeRange, isUrgent: true },
  { name: "underweight", field: "underweight", isInAgeRange: isInZScoreAgeRange, isUrgent: true },
  { name: "stunting", field: "stunting", isInAgeRange: isInZScoreAgeRange, isUrgent: false },
  { name: "wasting", field: "wasting", isInAgeRange: isInZScoreAgeRange, isUrgent: true },
];

function groupNewestFirst(entries, kind) {
  return groupBy(listEntriesOfKind(entries, kind).reverse(), "beneficiaryId");
}

function countChild(tally, child, newestEntries, endDate) {
  const { id, dob } = child;
  const assessments = newestEntries.map((entry) => assessGrowthEntry(entry, child));
  tally.add(newestEntries.length > 0 ? "growth.measured" : "growth.notMeasured", id);
  let isSevere = assessments[0]?.hasOedema ?? false;
  for (const { name, field, isInAgeRange, isUrgent } of INDICATORS) {
    const level = assessments.map((assessment) => assessment[field]).find(Boolean);
    const result = level ?? (isInAgeRange(dob, endDate) ? "notMeasured" : "outsideAgeRange");
    tally.add(`${name}.${result}`, id);
    if (isUrgent && level === "severe") isSevere = true;
  }
  if (isSevere) tally.add("growth.severe", id);
}

export function countGrowth(tally, { enrolled, entries, period }) {
  const entriesByChildId = groupNewestFirst(entries, "growth");
  for (const child of enrolled.filter(({ type }) => type === "child")) {
    countChild(tally, child, entriesByChildId[child.id] ?? [], period.endDate);
  }
}

export function countAnaemia(tally, { enrolled, entries }) {
  const checksByWomanId = groupNewestFirst(entries, "pregnancyCheck");
  for (const { id } of enrolled.filter(({ type }) => type !== "child")) {
    const level = (checksByWomanId[id] ?? []).map(({ data }) => classifyAnaemia(data.haemoglobin)).find(Boolean);
    tally.add(`anaemia.${level ?? "notMeasured"}`, id);
  }
}
