import { sortByName } from "../domain/nameOrder";
import { listPendingRows } from "../domain/rationRound";
import { isActive } from "../domain/statusChanges";
import { listUnmeasuredChildren, listWeighingRows } from "../domain/weighingRound";
import { getDailyCentreValues } from "./centreCache";
import { buildRegisterDay, selectRegisterDay } from "./dailyRegisterRepository";
import { listRecords } from "./recordRepository";
import { queryRecordSets } from "./recordSelections";
import { computeRationRows, selectRationEntries, selectWeighingEntries } from "./roundRepository";

/** The tables that a live query of a register or a round subscribes to. */
export const DAILY_WORK_TABLES = ["centres", "beneficiaries", "entries", "dailyRegisters"];

async function computeProgress(database, { centreId, today }) {
  const params = { centreId, date: today, today };
  const records = await queryRecordSets(database, {
    ...selectRegisterDay(params),
    weighingEntries: selectWeighingEntries(params),
    rationEntries: selectRationEntries(params),
  });
  if (!records.beneficiaries.some((beneficiary) => isActive(beneficiary, today))) return null;

  const { register, children, presentByEntryIds, status, missingDayCount } = buildRegisterDay(records, params);
  const presentIds = new Set([...(register?.presentChildIds ?? []), ...presentByEntryIds]);
  const weighingRows = listWeighingRows(records.beneficiaries, records.weighingEntries, today);
  const rationRows = await computeRationRows(database, records, params);
  return {
    register: {
      status,
      missingDayCount,
      presentCount: children.filter(({ id }) => presentIds.has(id)).length,
      totalCount: children.length,
    },
    weighing: { remainingCount: listUnmeasuredChildren(weighingRows).length, totalCount: weighingRows.length },
    ration: { remainingCount: listPendingRows(rationRows).length, totalCount: rationRows.length },
  };
}

const DAILY_PROGRESS = { name: "dailyProgress", tables: DAILY_WORK_TABLES, computeValue: computeProgress };

/** Returns `[{ centre, register, weighing, ration }]`, by name, for those of `centreIds` with active beneficiaries. */
export async function listDailyProgress(database, { centreIds, today }) {
  const progressById = await getDailyCentreValues(database, DAILY_PROGRESS, { centreIds, today });
  const activeIds = centreIds.filter((id) => progressById.get(id) !== null);
  const centres = await listRecords(database, "centres", { id: activeIds });
  return sortByName(centres).map((centre) => ({ centre, ...progressById.get(centre.id) }));
}
