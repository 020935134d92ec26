import min from "lodash/min";
import partition from "lodash/partition";
import union from "lodash/union";

import {
  listCentreDownloads,
  listCentreIdsWithUnsyncedData,
  replaceCentreDownloads,
} from "../database/centreDownloadRepository";
import {
  filterConfirmedCentreIds,
  markDirectoryUnconfirmed,
  removeRecordsOutOfScope,
} from "../database/scopeRepository";
import { getSyncState, updateSyncState } from "../database/syncStateRepository";
import { pullPages, ScopeChangedError } from "./pullPages";

const MAX_RECENT_CENTRE_COUNT = 50;

const listCentreIds = (downloads) => downloads.map(({ centreId }) => centreId);

/** After a change of scope, resets the directory's cursors so that it is pulled in full. Returns the sync state. */
function applyScope(database) {
  return database.transaction(async (tx) => {
    const { profile, scopeVersion } = await getSyncState(tx);
    if (profile.scopeVersion !== scopeVersion) {
      await markDirectoryUnconfirmed(tx);
      await updateSyncState(tx, { scopeVersion: profile.scopeVersion, directoryPulledAt: null, activePull: null });
    }
    return getSyncState(tx);
  });
}

async function listRetainedCentreIds(tx) {
  const openedIds = await filterConfirmedCentreIds(tx, listCentreIds(await listCentreDownloads(tx)));
  const unsyncedIds = await listCentreIdsWithUnsyncedData(tx);
  return openedIds.filter((centreId, index) => index < MAX_RECENT_CENTRE_COUNT || unsyncedIds.includes(centreId));
}

function selectCentreDownloads(database, profile) {
  return database.transaction(async (tx) => {
    const retainedIds = profile.role === "admin" ? await listRetainedCentreIds(tx) : [];
    await replaceCentreDownloads(tx, union(profile.centreIds, retainedIds));
    return listCentreDownloads(tx);
  });
}

async function resumePull(context, activePull) {
  try {
    await pullPages(context, activePull);
  } catch (error) {
    // A server upgrade can invalidate a cursor. No lastPulledAt has advanced, so the pulls that follow cover it.
    if (error.status !== 400) throw error;
    await updateSyncState(context.database, { activePull: null });
  }
}

async function pullCurrentScope(context) {
  const { database } = context;
  const { activePull, profile, scopeVersion } = await applyScope(database);
  const pull = (parameters) => pullPages(context, { since: null, recordsOnly: false, scopeVersion, ...parameters });

  if (activePull) await resumePull(context, activePull);
  if (!(await getSyncState(database)).directoryPulledAt) await pull({ centreIds: [] });

  const [heldCentres, newCentres] = partition(await selectCentreDownloads(database, profile), "lastPulledAt");
  const { directoryPulledAt } = await getSyncState(database);
  const since = min([directoryPulledAt, ...heldCentres.map(({ lastPulledAt }) => lastPulledAt)]);
  const serverTime = await pull({ since, centreIds: listCentreIds(heldCentres) });

  return newCentres.length > 0 ? pull({ centreIds: listCentreIds(newCentres), recordsOnly: true }) : serverTime;
}

/** Brings the directory and the held centres up to date, removes what is out of scope, and returns `serverTime`. */
export async function pullChanges(context) {
  try {
    const serverTime = await pullCurrentScope(context);
    await removeRecordsOutOfScope(context.database);
    return serverTime;
  } catch (error) {
    if (!(error instanceof ScopeChangedError)) throw error;
    await updateSyncState(context.database, { profile: error.profile });
    return pullChanges(context);
  }
}
