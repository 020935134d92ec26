import { getCachedCentreValues } from "../database/centreCache";
import { listDownloadedCentreIds } from "../database/centreDownloadRepository";
import { toIndiaDate } from "../domain/calendar";

/** Runs each of `derivations` (see DERIVATIONS) where it is outdated. A cache row marks a centre as up to date. */
export async function runDerivations(database, derivations) {
  const today = toIndiaDate(database.getCurrentTime());
  const centreIds = await listDownloadedCentreIds(database);
  for (const { name, dependsOnDate, run } of derivations) {
    const marker = { centreIds, name: `derivation:${name}`, cacheKey: dependsOnDate ? today : "" };
    await getCachedCentreValues(database, marker, async (centreId) => {
      await run({ database, centreId, today });
    });
  }
}
