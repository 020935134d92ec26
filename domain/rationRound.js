import groupBy from "lodash/groupBy";
import { z } from "zod";

import { COMPLEMENTARY_FEEDING_MONTHS, PRESCHOOL_START_MONTHS } from "./age";
import { countCompletedMonths, getMonth, getMonthEnd, getMonthStart } from "./calendar";
import { listEntriesOfKind } from "./records";
import { assessRisk } from "./risk";
import { listRoster } from "./roster";
import { RATION_FIELDS } from "./validation/entries";
import { collectErrors } from "./validation/fields";

export const RATION_GROUPS = ["severe", "child", "pregnant", "lactating"];

// Starting values for half a month. States set their own quantities, so a round remembers what the worker enters.
export const DEFAULT_RATIONS = {
  severe: { quantity: 2, unit: "kg" },
  child: { quantity: 1.5, unit: "kg" },
  pregnant: { quantity: 2, unit: "kg" },
  lactating: { quantity: 2, unit: "kg" },
};

/** Returns the 1st to the 15th, or the 16th to the last day, of the month of `date`. */
export function getHalfMonth(date) {
  const month = getMonth(date);
  return date <= `${month}-15`
    ? { startDate: getMonthStart(month), endDate: `${month}-15` }
    : { startDate: `${month}-16`, endDate: getMonthEnd(month) };
}

function getRationGroup(person, entries, date) {
  if (person.type !== "child") return person.type;
  const ageMonths = countCompletedMonths(person.dob, date);
  if (ageMonths < COMPLEMENTARY_FEEDING_MONTHS) return null;
  const earlierEntries = entries.filter((entry) => entry.date <= date);
  if (assessRisk(person, earlierEntries, date).flags.length > 0) return "severe";
  return ageMonths < PRESCHOOL_START_MONTHS ? "child" : null;
}

function findRationEntry(entries, { startDate, endDate }) {
  const isRationOfPeriod = ({ date, data }) => data.type === "takeHomeRation" && date >= startDate && date <= endDate;
  return listEntriesOfKind(entries, "nutrition").findLast(isRationOfPeriod) ?? null;
}

/**
 * Returns `[{ beneficiary, group, entry }]` for everyone eligible on `date`, by name. `entry` is the ration that she
 * received in that half of the month, or null. `entries` are that period's nutrition entries and the growth entries.
 */
export function listRationRows(beneficiaries, entries, date) {
  const entriesById = groupBy(entries, "beneficiaryId");
  const period = getHalfMonth(date);
  return listRoster(beneficiaries, date)
    .map((beneficiary) => {
      const ownEntries = entriesById[beneficiary.id] ?? [];
      const group = getRationGroup(beneficiary, ownEntries, date);
      return { beneficiary, group, entry: findRationEntry(ownEntries, period) };
    })
    .filter(({ group }) => group !== null);
}

/** Returns the errors of a group's `{ quantity, unit }`, as validateRecord does. */
export function validateRation(ration) {
  return collectErrors(z.object(RATION_FIELDS), ration);
}

export function listPendingRows(rows) {
  return rows.filter(({ entry }) => entry === null);
}

/** Returns one nutrition entry per person in `selectedIds` who has not received this half month's ration. */
export function buildRationEntries(rows, { date, selectedIds, rations }) {
  return listPendingRows(rows)
    .filter(({ beneficiary }) => selectedIds.includes(beneficiary.id))
    .map(({ beneficiary, group }) => ({
      beneficiaryId: beneficiary.id,
      kind: "nutrition",
      date,
      data: { type: "takeHomeRation", ...rations[group] },
    }));
}
