import { RequestError } from "../api/RequestError";
import { listDownloadedCentreIds, markCentreOpened } from "../database/centreDownloadRepository";
import { getLastSequenceNumber } from "../database/pushRepository";
import { getSyncState, updateSyncState } from "../database/syncStateRepository";
import { createObservableState } from "../utils/createObservableState";
import { createSerialRunner } from "../utils/createSerialRunner";
import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import { runDerivations } from "./runDerivations";
import { startSyncScheduler } from "./syncScheduler";
import { INITIAL_SYNC_STATUS, readStoredStatus, STATUS_TABLES } from "./syncStatus";
import { BACKGROUND_TASKS, DERIVATIONS } from "./syncSteps";

// These indicate no defect in the app or the server, so they are not reported.
const EXPECTED_FAILURES = ["offline", "throttled", "unauthenticated"];

function getFailure(error) {
  if (!(error instanceof RequestError)) return "unexpected";
  return EXPECTED_FAILURES.includes(error.code) ? error.code : "server";
}

/**
 * Creates the engine of one user's database, whose sync state must hold a `profile`. The clock is the database's.
 * `syncNow` works without `start`, which only adds the automatic triggers.
 *
 * @param {object} options
 * @param {object} options.services Uses `network`, `appState` and `crashReports`, and passes all to background tasks.
 * @param {(profile: object) => Promise<void>} [options.onSynced] Called after each complete pull.
 */
export function createSyncEngine({
  database,
  apiClient,
  services,
  onSynced = async () => {},
  derivations = DERIVATIONS,
  backgroundTasks = BACKGROUND_TASKS,
}) {
  const { getState, setState, subscribe } = createObservableState(INITIAL_SYNC_STATUS);
  const reportedMessages = new Set();
  let abortController = new AbortController();
  let scheduler = null;
  let unsubscribeFromDatabase = null;
  let lastSequenceNumber = 0;

  // Every job of the engine runs through this, so a failure is recorded and never rejects into a timer or a listener.
  async function runJob(job) {
    const { signal } = abortController;
    if (signal.aborted) return null;
    try {
      await job({ database, apiClient, services, signal });
      return null;
    } catch (error) {
      if (signal.aborted) return null;
      const failure = getFailure(error);
      if (!EXPECTED_FAILURES.includes(failure) && !reportedMessages.has(error.message)) {
        reportedMessages.add(error.message);
        services.crashReports.report(error);
      }
      return failure;
    }
  }

  async function refreshStatus() {
    const previousStatus = getState();
    const sequenceNumber = await getLastSequenceNumber(database);
    const status = await readStoredStatus(database);
    const hasLocalWrite =
      sequenceNumber > lastSequenceNumber ||
      status.pendingPhotoCount > previousStatus.pendingPhotoCount ||
      status.refusedCount < previousStatus.refusedCount;
    lastSequenceNumber = sequenceNumber;
    setState(status);
    if (hasLocalWrite) scheduler?.scheduleAfterWrite();
  }

  function countStoredRecords(recordCount) {
    setState({ downloadedRecordCount: getState().downloadedRecordCount + recordCount });
  }

  async function exchangeRecords(context) {
    if (!getState().isOnline) throw new RequestError("The device has no connection", { code: "offline" });
    setState({ isSyncing: true, downloadedRecordCount: 0 });
    await pushChanges(context);
    const lastServerTime = await pullChanges({ ...context, onRecordsStored: countStoredRecords });
    const lastSyncedAt = new Date(database.getCurrentTime()).toISOString();
    await updateSyncState(database, { lastSyncedAt, lastServerTime });
    await onSynced((await getSyncState(database)).profile);
  }

  function updateBackoff(failures) {
    scheduler?.updateBackoff({ shouldRetry: failures.some((failure) => failure && failure !== "unauthenticated") });
  }

  const statusRunner = createSerialRunner(() => runJob(refreshStatus));

  const backgroundRunner = createSerialRunner(async () => {
    const failures = [];
    for (const task of backgroundTasks) failures.push(await runJob(task));
    if (!getState().failure) updateBackoff(failures);
  });

  const syncRunner = createSerialRunner(async () => {
    await runJob(() => runDerivations(database, derivations));
    const failure = await runJob(exchangeRecords);
    await runJob(() => runDerivations(database, derivations));
    await statusRunner.run();
    setState({ isSyncing: false, failure });
    scheduler?.schedulePeriodicSync();
    // After a success the background tasks decide, so that the backoff of a failing upload keeps growing.
    if (failure) updateBackoff([failure]);
    else backgroundRunner.run();
  });

  async function waitUntilIdle() {
    for (const runner of [syncRunner, backgroundRunner, statusRunner]) await runner.waitUntilIdle();
  }

  const isCentreDownloaded = async (centreId) => (await listDownloadedCentreIds(database)).includes(centreId);

  return {
    getState,
    subscribe,

    /** Resolves when a sync that began after the call has ended. It never rejects: read `failure` in the state. */
    syncNow: syncRunner.run,

    /** Resolves when the requested syncs and their background tasks have ended. */
    waitUntilIdle,

    /** Marks the centre as recently opened, downloads its records if needed, and returns whether the phone has them. */
    async downloadCentre(centreId) {
      await markCentreOpened(database, centreId);
      if (!(await isCentreDownloaded(centreId))) await syncRunner.run();
      return isCentreDownloaded(centreId);
    },

    /** Resolves once the state is loaded from the database; the first sync continues after that. */
    async start() {
      if (abortController.signal.aborted) abortController = new AbortController();
      unsubscribeFromDatabase = database.subscribe(STATUS_TABLES, statusRunner.run);
      await statusRunner.run();
      scheduler = startSyncScheduler({
        network: services.network,
        appState: services.appState,
        getCurrentTime: database.getCurrentTime,
        requestSync: syncRunner.run,
        onOnlineChange: (isOnline) => setState({ isOnline }),
      });
    },

    /** Cancels the running requests and resolves when the engine no longer uses the database. */
    async stop() {
      scheduler?.stop();
      scheduler = null;
      unsubscribeFromDatabase?.();
      abortController.abort();
      await waitUntilIdle();
    },
  };
}
