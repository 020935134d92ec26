import groupBy from "lodash/groupBy";

import { getMonth } from "./calendar";
import { listEntriesOfKind } from "./records";
import { assessRisk } from "./risk";
import { listRoster } from "./roster";

/**
 * @typedef {object} WeighingRow
 * @property {object} child
 * @property {?object} entry The month's latest growth entry; null while the child is not measured.
 * @property {?string} status The `status` of assessRisk, from the month's measurements.
 * @property {import("./risk").Finding[]} flags The month's severe findings, which call for a referral.
 * @property {boolean} isReferred Whether a referral is recorded on or after the day of every flag.
 */

function buildRow(child, entries, month) {
  const monthEntries = listEntriesOfKind(entries, "growth").filter(({ date }) => getMonth(date) === month);
  const entry = monthEntries.at(-1) ?? null;
  const { status, flags } = entry ? assessRisk(child, monthEntries, entry.date) : { status: null, flags: [] };
  const referral = listEntriesOfKind(entries, "health").findLast(({ data }) => data.type === "referral");
  const isReferred = Boolean(referral) && flags.every(({ date }) => referral.date >= date);
  return { child, entry, status, flags, isReferred };
}

/**
 * Returns one row per child on the roster of `date`, by name. `entries` are the growth and health entries from the
 * start of that month. Progress derives from them alone, so a restart or a second phone continues the round.
 *
 * @returns {WeighingRow[]}
 */
export function listWeighingRows(beneficiaries, entries, date) {
  const entriesById = groupBy(entries, "beneficiaryId");
  return listRoster(beneficiaries, date)
    .filter(({ type }) => type === "child")
    .map((child) => buildRow(child, entriesById[child.id] ?? [], getMonth(date)));
}

export function listUnmeasuredChildren(rows) {
  return rows.filter(({ entry }) => entry === null).map(({ child }) => child);
}

/** Returns the first unmeasured child that is not in `handledIds`, or null at the end of the round. */
export function findNextChild(rows, handledIds) {
  return listUnmeasuredChildren(rows).find(({ id }) => !handledIds.includes(id)) ?? null;
}
