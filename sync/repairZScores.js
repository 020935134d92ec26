import chunk from "lodash/chunk";

import { requestZScoreUpdates } from "../api/syncApi";
import { listZScoreUpdates } from "../database/zScoreRepository";

const MAX_BATCH_UPDATE_COUNT = 500;

/**
 * Sends the server the z-scores that a corrected date of birth or sex has outdated. The phone's own rows change only
 * with the next pull, so a request that fails is repeated by the next run.
 */
export async function repairZScores({ database, apiClient, signal }) {
  for (const updates of chunk(await listZScoreUpdates(database), MAX_BATCH_UPDATE_COUNT)) {
    await requestZScoreUpdates(apiClient, updates, signal);
  }
}
