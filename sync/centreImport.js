import chunk from "lodash/chunk";
import keyBy from "lodash/keyBy";

import { requestWorkerImport } from "../api/importApi";
import { requestPush } from "../api/syncApi";

const BATCH_SIZE = 250;

/**
 * Returns an import of `items` (see selectImportItems) that bypasses the phone's queue, so that it reports its
 * result at once. `run` sends them in batches; after a failure, calling it again resumes at the failed batch.
 */
export function createCentreImport({ apiClient, syncEngine }, { regions, centres, workers }) {
  const refusedIds = new Set();
  const invitations = [];
  let savedCount = 0;

  async function pushRecords(collection, records) {
    const sentAt = new Date().toISOString();
    const changes = records.map((record) => ({
      collection,
      id: record.id,
      payload: record,
      updatedAt: sentAt,
      baseUpdatedAt: record.updatedAt,
    }));
    const { errors } = await requestPush(apiClient, { sentAt, changes });
    errors.forEach(({ id }) => refusedIds.add(id));
  }

  async function importWorkers(batch) {
    const assignableWorkers = batch.filter(({ centreIds }) => !centreIds.some((id) => refusedIds.has(id)));
    const workersByPhone = keyBy(batch, "phone");
    const codes = await requestWorkerImport(apiClient, assignableWorkers);
    invitations.push(...codes.map((code) => ({ ...workersByPhone[code.phone], ...code })));
  }

  const createBatches = (items, send) => chunk(items, BATCH_SIZE).map((batch) => ({ batch, send }));
  const remainingBatches = [
    ...createBatches(regions, (batch) => pushRecords("regions", batch)),
    ...createBatches(centres, (batch) => pushRecords("centres", batch)),
    ...createBatches(workers, importWorkers),
  ];

  async function run(onProgress) {
    while (remainingBatches.length > 0) {
      const [{ batch, send }] = remainingBatches;
      onProgress(savedCount);
      await send(batch);
      remainingBatches.shift();
      savedCount += batch.length;
    }
    syncEngine.syncNow();
    const centreCount = centres.filter(({ id }) => !refusedIds.has(id)).length;
    return { centreCount, refusedCount: refusedIds.size, invitations };
  }

  return { run };
}
