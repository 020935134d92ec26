import { listDownloadedCentreIds } from "../database/centreDownloadRepository";
import { deleteExpiredSummaries, getLocalSummaries } from "../database/summaryRepository";
import { getMonth, listMonths, toIndiaDate } from "../domain/calendar";

// The current month, and the last one, whose report is being submitted.
const CACHED_MONTH_COUNT = 2;

/** Drops expired summaries, and caches the recent months of the held centres so that a sector's report opens at once. */
export async function maintainSummaries({ database }) {
  await deleteExpiredSummaries(database);

  const centreIds = await listDownloadedCentreIds(database);
  // A single centre is quick to compute on demand, and its worker's every save would discard the result.
  if (centreIds.length <= 1) return;
  const today = toIndiaDate(database.getCurrentTime());
  for (const month of listMonths(getMonth(today), CACHED_MONTH_COUNT).reverse()) {
    await getLocalSummaries(database, { centreIds, month, today });
  }
}
