import { getMonth, getMonthStart } from "../domain/calendar";
import { buildRationEntries, DEFAULT_RATIONS, getHalfMonth, listRationRows } from "../domain/rationRound";
import { createRecord } from "../domain/recordDefaults";
import { listRoster } from "../domain/roster";
import { listWeighingRows } from "../domain/weighingRound";
import { getDraft, saveDraft } from "./draftRepository";
import { saveRecords } from "./recordRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";
import { listRiskEntries } from "./riskRepository";

// The quantities of the last round stay on the phone as the draft of the next one.
const getRationsKey = (centreId) => `rations:${centreId}`;

export function selectWeighingEntries({ centreId, date }) {
  const from = getMonthStart(getMonth(date));
  return selectRecords("entries", { centreId, kind: ["growth", "health"], date: { from } });
}

/** Returns `{ date, rows }`, with the rows of listWeighingRows. */
export async function getWeighingRound(database, { centreId, date }) {
  const { children, entries } = await queryRecordSets(database, {
    children: selectRecords("beneficiaries", { centreId, type: "child" }),
    entries: selectWeighingEntries({ centreId, date }),
  });
  return { date, rows: listWeighingRows(children, entries, date) };
}

export function selectRationEntries({ centreId, date }) {
  const { startDate, endDate } = getHalfMonth(date);
  return selectRecords("entries", { centreId, kind: "nutrition", date: { from: startDate, to: endDate } });
}

/** Returns the rows of listRationRows. It loads the measurements that decide each child's group. */
export async function computeRationRows(database, { beneficiaries, rationEntries }, { centreId, date }) {
  const children = listRoster(beneficiaries, date).filter(({ type }) => type === "child");
  const growthEntries = await listRiskEntries(database, { centreId, beneficiaries: children, today: date });
  return listRationRows(beneficiaries, [...growthEntries, ...rationEntries], date);
}

async function loadRationRows(database, { centreId, date }) {
  const records = await queryRecordSets(database, {
    beneficiaries: selectRecords("beneficiaries", { centreId }),
    rationEntries: selectRationEntries({ centreId, date }),
  });
  return computeRationRows(database, records, { centreId, date });
}

/** Returns `{ date, rows, rations }`: the rows of listRationRows, and the `{ quantity, unit }` to offer by group. */
export async function getRationRound(database, { centreId, date }) {
  return {
    date,
    rows: await loadRationRows(database, { centreId, date }),
    rations: (await getDraft(database, getRationsKey(centreId))) ?? DEFAULT_RATIONS,
  };
}

/** Saves a ration entry for everyone in `selectedIds` who is still owed one, or for nobody, and returns the entries. */
export function saveRationRound(database, { centreId, date, selectedIds, rations }) {
  return database.transaction(async (tx) => {
    const rows = await loadRationRows(tx, { centreId, date });
    const changes = buildRationEntries(rows, { date, selectedIds, rations }).map((entry) => ({
      collection: "entries",
      record: createRecord("entries", { ...entry, centreId }),
    }));
    await saveDraft(tx, getRationsKey(centreId), rations);
    return saveRecords(tx, changes);
  });
}
