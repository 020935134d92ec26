import groupBy from "lodash/groupBy";

import { classifyZScore, getNutritionStatus, isInMuacAgeRange, isInZScoreAgeRange } from "../growth";
import { classifyAnaemia } from "../pregnancy";
import { listEntriesOfKind } from "../records";

// The stored z-scores are read, not recomputed, because the server has no WHO tables and must give the same figures.
const INDICATORS = [
  {
    name: "muac",
    isUrgent: true,
    isInAgeRange: isInMuacAgeRange,
    classify: ({ date, data }, dob) => getNutritionStatus({ dob, date, muacCm: data.muacCm }),
  },
  {
    name: "underweight",
    isUrgent: true,
    isInAgeRange: isInZScoreAgeRange,
    classify: ({ data }) => classifyZScore(data.zScores?.weightForAge),
  },
  {
    name: "stunting",
    isUrgent: false,
    isInAgeRange: isInZScoreAgeRange,
    classify: ({ data }) => classifyZScore(data.zScores?.heightForAge),
  },
  {
    name: "wasting",
    isUrgent: true,
    isInAgeRange: isInZScoreAgeRange,
    classify: ({ date, data }, dob) =>
      data.hasOedema && isInZScoreAgeRange(dob, date) ? "severe" : classifyZScore(data.zScores?.weightForHeight),
  },
];

function groupNewestFirst(entries, kind) {
  return groupBy(listEntriesOfKind(entries, kind).reverse(), "beneficiaryId");
}

function countChild(tally, { id, dob }, newestEntries, endDate) {
  tally.add(newestEntries.length > 0 ? "growth.measured" : "growth.notMeasured", id);
  let isSevere = newestEntries[0]?.data.hasOedema === true;
  for (const { name, isUrgent, isInAgeRange, classify } of INDICATORS) {
    const level = newestEntries.map((entry) => classify(entry, dob)).find(Boolean);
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
