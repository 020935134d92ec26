import { replaceCentreDownloads, setCentresPulledAt } from "../../database/centreDownloadRepository";
import { storePulledRecords } from "../../database/pulledRecordRepository";
import { buildCentre, CENTRE_ID } from "../support/factories";
import { openTestDatabase } from "../support/testDatabase";

/** Opens a database with the pulled `records`, in which the centres `heldIds` count as downloaded. */
export async function openCentreDatabase(records, heldIds = [CENTRE_ID]) {
  const database = await openTestDatabase();
  await replaceCentreDownloads(database, heldIds);
  await setCentresPulledAt(database, heldIds, "2026-06-15T06:30:00.000Z");
  await storePulledRecords(database, { centres: [buildCentre({ id: CENTRE_ID })], ...records });
  return database;
}
