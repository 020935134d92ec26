import keyBy from "lodash/keyBy";

import { assessGrowthEntry } from "../domain/growth";
import { getCachedCentreValues } from "./centreCache";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { listRecords } from "./recordRepository";

async function listCentreUpdates(database, centreId) {
  const beneficiariesById = keyBy(await listRecords(database, "beneficiaries", { centreId }), "id");
  const entries = await listRecords(database, "entries", { centreId, kind: "growth" });
  return entries.flatMap((entry) => {
    const beneficiary = beneficiariesById[entry.beneficiaryId];
    if (!beneficiary) return [];
    const { zScores } = assessGrowthEntry(entry, beneficiary);
    const isCurrent = Object.keys(zScores).every((name) => zScores[name] === (entry.data.zScores?.[name] ?? null));
    const { dob, sex } = beneficiary;
    return isCurrent ? [] : [{ id: entry.id, updatedAt: entry.updatedAt, dob, sex, zScores }];
  });
}

/**
 * Returns the current z-scores of every held growth entry whose stored ones differ from them.
 * @returns {Promise<import("../api/schema").components["schemas"]["ZScoreUpdate"][]>}
 */
export async function listZScoreUpdates(database) {
  const cacheSlot = { centreIds: await listDownloadedCentreIds(database), name: "zScoreUpdates" };
  const updatesByCentreId = await getCachedCentreValues(database, cacheSlot, (centreId) =>
    listCentreUpdates(database, centreId),
  );
  return [...updatesByCentreId.values()].flat();
}
