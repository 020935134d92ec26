import keyBy from "lodash/keyBy";

import { assessGrowthEntry } from "../domain/growth";
import { getCachedCentreValues } from "./centreCache";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";

async function listCentreUpdates(database, centreId) {
  const { beneficiaries, entries } = await queryRecordSets(database, {
    beneficiaries: selectRecords("beneficiaries", { centreId }),
    entries: selectRecords("entries", { centreId, kind: "growth" }),
  });
  const beneficiariesById = keyBy(beneficiaries, "id");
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
  const centreIds = await listDownloadedCentreIds(database);
  const request = { centreIds, name: "zScoreUpdates", tables: ["beneficiaries", "entries"] };
  const updatesByCentreId = await getCachedCentreValues(database, request, (centreId) =>
    listCentreUpdates(database, centreId),
  );
  return [...updatesByCentreId.values()].flat();
}
