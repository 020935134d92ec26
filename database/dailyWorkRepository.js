import sortBy from "lodash/sortBy";

import { listPendingRows } from "../domain/rationRound";
import { listUnmeasuredChildren } from "../domain/weighingRound";
import { getCachedCentreValues } from "./centreCache";
import { getCentreCounts } from "./centreOverviewRepository";
import { getRegisterDay } from "./dailyRegisterRepository";
import { listRecords } from "./recordRepository";
import { getRationRound, getWeighingRound } from "./roundRepository";

/** The tables that a live query of a register or a round subscribes to. */
export const DAILY_WORK_TABLES = ["centres", "beneficiaries", "entries", "dailyRegisters"];

async function computeProgress(database, centreId, today) {
  const params = { centreId, date: today, today };
  const { register, children, presentByEntryIds, status, missingDayCount } = await getRegisterDay(database, params);
  const presentIds = new Set([...(register?.presentChildIds ?? []), ...presentByEntryIds]);
  const weighing = await getWeighingRound(database, params);
  const ration = await getRationRound(database, params);
  return {
    register: {
      status,
      missingDayCount,
      presentCount: children.filter(({ id }) => presentIds.has(id)).length,
      totalCount: children.length,
    },
    weighing: { remainingCount: listUnmeasuredChildren(weighing.rows).length, totalCount: weighing.rows.length },
    ration: { remainingCount: listPendingRows(ration.rows).length, totalCount: ration.rows.length },
  };
}

/** Returns `[{ centre, register, weighing, ration }]`, by name, for those of `centreIds` with active beneficiaries. */
export async function listDailyProgress(database, { centreIds, today }) {
  const countsById = await getCentreCounts(database, { centreIds, today });
  const activeIds = centreIds.filter((id) => countsById.get(id).activeCount > 0);
  const cacheEntry = { centreIds: activeIds, name: "dailyProgress", cacheKey: today };
  const progressById = await getCachedCentreValues(database, cacheEntry, (id) => computeProgress(database, id, today));
  const centres = await listRecords(database, "centres", { id: activeIds });
  return sortBy(centres, "name").map((centre) => ({ centre, ...progressById.get(centre.id) }));
}
