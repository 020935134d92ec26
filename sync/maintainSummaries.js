import { listDownloadedCentreIds } from "../database/centreDownloadRepository";
import { precomputeCentreValues } from "../database/precomputeCentreValues";
import { deleteExpiredSummaries } from "../database/summaryRepository";
import { toIndiaDate } from "../domain/calendar";

/** Drops expired summaries, and fills the cache of the held centres so that a sector's screens open at once. */
export async function maintainSummaries({ database, signal }) {
  await deleteExpiredSummaries(database);

  const centreIds = await listDownloadedCentreIds(database);
  // A single centre is quick to compute on demand, and its worker's every save would discard the result.
  if (centreIds.length <= 1) return;
  await precomputeCentreValues(database, { centreIds, today: toIndiaDate(database.getCurrentTime()), signal });
}
