import { listDownloadedCentreIds } from "../database/centreDownloadRepository";
import { deleteExpiredSummaries, getLocalSummaries } from "../database/summaryRepository";
import { getMonth, toIndiaDate } from "../domain/calendar";

/** Drops expired summaries, and caches the current month of the held centres so that a sector's report opens at once. */
export async function maintainSummaries({ database }) {
  await deleteExpiredSummaries(database);

  const centreIds = await listDownloadedCentreIds(database);
  // A single centre is quick to compute on demand, and its worker's every save would discard the result.
  if (centreIds.length <= 1) return;
  const today = toIndiaDate(database.getCurrentTime());
  await getLocalSummaries(database, { centreIds, month: getMonth(today), today });
}
