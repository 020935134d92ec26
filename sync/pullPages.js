import sumBy from "lodash/sumBy";

import { requestPullPage } from "../api/syncApi";
import { setCentresPulledAt } from "../database/centreDownloadRepository";
import { storePulledRecords } from "../database/pulledRecordRepository";
import { updateSyncState } from "../database/syncStateRepository";

/**
 * @typedef {object} Pull
 * @property {string | null} since
 * @property {string[]} centreIds
 * @property {boolean} recordsOnly
 * @property {unknown} scopeVersion The scope for which `centreIds` was chosen.
 * @property {string | null} [cursor] Of the next page.
 * @property {string} [pulledAt] From the first page.
 * @property {number} [recordCount] Stored so far.
 */

export class ScopeChangedError extends Error {
  constructor(profile) {
    super(`scopeVersion changed to ${profile.scopeVersion} during a pull`);
    this.profile = profile;
  }
}

function storePage(database, pull, page) {
  return database.transaction(async (tx) => {
    await storePulledRecords(tx, page.changes);
    await updateSyncState(tx, { profile: page.profile, activePull: pull.cursor ? pull : null });
    if (pull.cursor) return;
    await setCentresPulledAt(tx, pull.centreIds, pull.pulledAt);
    if (!pull.recordsOnly) await updateSyncState(tx, { directoryPulledAt: pull.pulledAt });
  });
}

/**
 * Runs or resumes one pull, storing each page with its cursor, and returns the last page's `serverTime`.
 * @param {Pull} initialPull
 */
export async function pullPages({ database, apiClient, signal, onRecordsStored }, initialPull) {
  let pull = initialPull;
  let page = await requestPullPage(apiClient, pull, signal);
  onRecordsStored(pull.recordCount ?? 0);

  for (;;) {
    // The server ignores centres that are out of scope, so completing the pull would mark them as up to date.
    if (page.profile.scopeVersion !== pull.scopeVersion) throw new ScopeChangedError(page.profile);

    const pageRecordCount = sumBy(Object.values(page.changes), "length");
    pull = {
      ...pull,
      cursor: page.nextCursor,
      pulledAt: pull.pulledAt ?? page.pulledAt,
      recordCount: (pull.recordCount ?? 0) + pageRecordCount,
    };
    const [nextPage] = await Promise.all([
      pull.cursor ? requestPullPage(apiClient, pull, signal) : null,
      storePage(database, pull, page).then(() => onRecordsStored(pageRecordCount)),
    ]);
    if (!nextPage) return page.serverTime;
    page = nextPage;
  }
}
