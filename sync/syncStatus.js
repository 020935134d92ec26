import { listDownloadedCentreIds } from "../database/centreDownloadRepository";
import { countUnreviewedConflicts } from "../database/conflictRepository";
import { countUnsynced } from "../database/queueRepository";
import { getSyncState } from "../database/syncStateRepository";
import { isClockWrong } from "./clockCheck";

export const INITIAL_SYNC_STATUS = {
  isSyncing: false,
  isOnline: true,
  /** @type {null | "offline" | "server" | "throttled" | "unauthenticated" | "unexpected"} Of the last sync. */
  failure: null,
  /** Records stored by the running sync, or by the last one. */
  downloadedRecordCount: 0,
  /** @type {string | null} A timestamp on the device clock. */
  lastSyncedAt: null,
  hasCompletedFirstSync: false,
  /** The centres whose records the phone holds. */
  downloadedCentreIds: [],
  isClockWrong: false,
  pendingCount: 0,
  refusedCount: 0,
  pendingPhotoCount: 0,
  conflictCount: 0,
};

export const STATUS_TABLES = ["sync_queue", "media", "conflicts", "reviewed_conflicts", "centre_downloads"];

/** Returns the members of the sync status that the database holds. */
export async function readStoredStatus(database) {
  const { lastSyncedAt = null, lastServerTime } = await getSyncState(database);
  return {
    ...(await countUnsynced(database)),
    conflictCount: await countUnreviewedConflicts(database),
    downloadedCentreIds: await listDownloadedCentreIds(database),
    lastSyncedAt,
    hasCompletedFirstSync: lastSyncedAt !== null,
    isClockWrong: isClockWrong({ currentTime: database.getCurrentTime(), lastSyncedAt, lastServerTime }),
  };
}
