import findLast from "lodash/findLast";

import { assessGrowthEntry, isInMuacAgeRange, isInZScoreAgeRange } from "./growth";
import { listEntriesOfKind } from "./records";

/** The charts, in display order. `condition` is the key of the indicator's label and of its status in an assessment. */
export const GROWTH_INDICATORS = [
  { indicator: "weightForAge", condition: "underweight" },
  { indicator: "heightForAge", condition: "stunting" },
  { indicator: "weightForHeight", condition: "wasting" },
  { indicator: "muac", condition: "muac" },
];

/** Returns `[{ indicator, condition, status, zScore, muacCm }]` for the indicators that `entry` classifies. */
export function listEntryResults(entry, child) {
  const assessment = assessGrowthEntry(entry, child);
  return GROWTH_INDICATORS.map(({ indicator, condition }) =>
    indicator === "muac"
      ? { indicator, condition, status: assessment.nutritionStatus, muacCm: entry.data.muacCm }
      : { indicator, condition, status: assessment[condition], zScore: assessment.zScores[indicator] },
  ).filter(({ status }) => status !== null);
}

/** Returns the result that decides the advice: oedema, else the most urgent of the worst `results`. */
export function findLeadingResult(results, hasOedema) {
  if (hasOedema) return { condition: "oedema", status: "severe" };
  for (const status of ["severe", "moderate", "normal"]) {
    for (const condition of ["muac", "wasting", "underweight", "stunting"]) {
      const result = results.find((candidate) => candidate.status === status && candidate.condition === condition);
      if (result) return result;
    }
  }
  return null;
}

/**
 * Returns every indicator with its latest result and that result's `date`. Without one, `status` is "notMeasured";
 * outside the indicator's age range on `today` it is "notClassified".
 */
export function listLatestResults(child, entries, today) {
  const results = listEntriesOfKind(entries, "growth").flatMap((entry) =>
    listEntryResults(entry, child).map((result) => ({ ...result, date: entry.date })),
  );
  return GROWTH_INDICATORS.map(({ indicator, condition }) => {
    const isInAgeRange = indicator === "muac" ? isInMuacAgeRange : isInZScoreAgeRange;
    if (!isInAgeRange(child.dob, today)) return { indicator, condition, status: "notClassified" };
    return findLast(results, { indicator }) ?? { indicator, condition, status: "notMeasured" };
  });
}
