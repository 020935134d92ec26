import groupBy from "lodash/groupBy";

import { countDays } from "./calendar";
import { assessGrowthEntry, isInMuacAgeRange, isInZScoreAgeRange } from "./growth";
import { classifyAnaemia, classifyBloodPressure } from "./pregnancy";
import { listEntriesOfKind } from "./records";
import { isActive } from "./statusChanges";

/**
 * The latest result of one indicator.
 *
 * @typedef {object} Finding
 * @property {"oedema" | "muac" | "wasting" | "underweight" | "stunting" | "anaemia" | "bloodPressure"} reason
 * @property {"normal" | "mild" | "moderate" | "severe"} level Oedema and high blood pressure are "severe".
 * @property {object} values `{ muacCm }`, `{ zScore }`, `{ haemoglobin }`, `{ systolic, diastolic }` or `{}`.
 * @property {string} date
 * @property {string} entryId
 */

export const RISK_ENTRY_KINDS = ["growth", "pregnancyCheck"];

const POSTNATAL_RISK_DAYS = 42;
const LEVELS_BY_PRESSURE = { normal: "normal", high: "severe" };

function readGrowthResults(entry, child) {
  const { zScores, hasOedema, nutritionStatus, wasting, underweight, stunting } = assessGrowthEntry(entry, child);
  return {
    oedema: { level: hasOedema ? "severe" : "normal", values: {} },
    muac: { level: nutritionStatus, values: { muacCm: entry.data.muacCm } },
    // Oedema is reported under its own name, and says nothing new about weight for height.
    wasting: { level: hasOedema ? null : wasting, values: { zScore: zScores.weightForHeight } },
    underweight: { level: underweight, values: { zScore: zScores.weightForAge } },
    stunting: { level: stunting, values: { zScore: zScores.heightForAge } },
  };
}

function readPregnancyResults({ data: { haemoglobin, systolic, diastolic } }) {
  const pressures = { systolic, diastolic };
  return {
    anaemia: { level: classifyAnaemia(haemoglobin), values: { haemoglobin } },
    bloodPressure: { level: LEVELS_BY_PRESSURE[classifyBloodPressure(pressures)] ?? null, values: pressures },
  };
}

/** Reads `entries` from the newest and stops once every one of `reasons` has a result. */
function findLatestResults(entries, reasons, readResults) {
  const findings = new Map();
  for (let index = entries.length - 1; index >= 0 && findings.size < reasons.length; index -= 1) {
    const entry = entries[index];
    const results = readResults(entry);
    for (const reason of reasons) {
      if (findings.has(reason) || results[reason].level === null) continue;
      findings.set(reason, { reason, ...results[reason], date: entry.date, entryId: entry.id });
    }
  }
  return reasons.filter((reason) => findings.has(reason)).map((reason) => findings.get(reason));
}

/** Returns the reasons for which the beneficiary can have a finding on `today`. */
function listApplicableReasons(beneficiary, today) {
  const { type, dob, deliveryDate } = beneficiary;
  if (!isActive(beneficiary, today)) return [];
  if (type !== "child") {
    return deliveryDate && countDays(deliveryDate, today) > POSTNATAL_RISK_DAYS ? [] : ["anaemia", "bloodPressure"];
  }
  return [
    "oedema",
    ...(isInMuacAgeRange(dob, today) ? ["muac"] : []),
    ...(isInZScoreAgeRange(dob, today) ? ["wasting", "underweight", "stunting"] : []),
  ];
}

function listLatestResults(beneficiary, entries, reasons) {
  if (beneficiary.type !== "child") {
    return findLatestResults(listEntriesOfKind(entries, "pregnancyCheck"), reasons, readPregnancyResults);
  }
  return findLatestResults(listEntriesOfKind(entries, "growth"), reasons, (entry) =>
    readGrowthResults(entry, beneficiary),
  );
}

function listFindings(beneficiary, entries, today) {
  const results = listLatestResults(beneficiary, entries, listApplicableReasons(beneficiary, today));
  // The absence of oedema alone does not show that a child is well nourished.
  return results.filter(({ reason, level }) => reason !== "oedema" || level === "severe");
}

/** Returns whether entries older than all of `recentEntries` could change the result of assessRisk. */
export function needsOlderEntries(beneficiary, recentEntries, today) {
  const reasons = listApplicableReasons(beneficiary, today);
  return listLatestResults(beneficiary, recentEntries, reasons).length < reasons.length;
}

function getOverallStatus(findings, flags) {
  if (flags.length > 0) return "severe";
  if (findings.length === 0) return null;
  return findings.every(({ level }) => level === "normal") ? "normal" : "moderate";
}

/**
 * Assesses one beneficiary from her own `entries`. `flags` are the findings that need attention, most urgent first.
 * `status`, for a list badge, is "severe" with a flag, "moderate" with any other abnormal finding, "normal", or null
 * without a current finding.
 *
 * @returns {{ status: ?string, flags: Finding[], findings: Finding[] }}
 */
export function assessRisk(beneficiary, entries, today) {
  const findings = listFindings(beneficiary, entries, today);
  // Stunting is chronic, so even its severe form calls for no urgent action.
  const flags = findings.filter(({ reason, level }) => level === "severe" && reason !== "stunting");
  return { status: getOverallStatus(findings, flags), flags, findings };
}

/** Returns the result of assessRisk by beneficiary id. Only `entries` of RISK_ENTRY_KINDS are needed. */
export function assessRisks(beneficiaries, entries, today) {
  const entriesByBeneficiaryId = groupBy(entries, "beneficiaryId");
  return Object.fromEntries(
    beneficiaries.map((beneficiary) => [
      beneficiary.id,
      assessRisk(beneficiary, entriesByBeneficiaryId[beneficiary.id] ?? [], today),
    ]),
  );
}

/** Returns `[{ beneficiary, flags }]` for everyone who needs attention, in the order of `beneficiaries`. */
export function listFlaggedBeneficiaries(beneficiaries, entries, today) {
  const risksById = assessRisks(beneficiaries, entries, today);
  return beneficiaries
    .map((beneficiary) => ({ beneficiary, flags: risksById[beneficiary.id].flags }))
    .filter(({ flags }) => flags.length > 0);
}
