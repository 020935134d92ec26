import { RequestError } from "../api/RequestError";
import { requestPush } from "../api/syncApi";
import { listPendingRows, storePushOutcomes } from "../database/pushRepository";
import { getOrCreateDeviceId } from "../database/syncStateRepository";

const MAX_BATCH_CHANGE_COUNT = 500;
// A character takes at most 3 bytes of UTF-8, so a batch stays well within the server's 5 MB.
const MAX_BATCH_CHARACTER_COUNT = 500_000;
const TOO_LARGE_ERROR = { status: 413, code: "invalid", fieldErrors: {} };

function takeBatch(rows) {
  let characterCount = 0;
  return rows.filter(({ body }, index) => {
    characterCount += body.length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTER_COUNT;
  });
}

function toChange({ collection, id, body, baseUpdatedAt, sequenceNumber }) {
  const payload = JSON.parse(body);
  const change = { collection, id, payload, updatedAt: payload.updatedAt, sequenceNumber };
  return baseUpdatedAt ? { ...change, baseUpdatedAt } : change;
}

function matchOutcomes(changes, { accepted, errors }) {
  const acceptedIds = new Set(accepted);
  const errorsById = new Map(errors.map((error) => [error.id, error]));
  const outcomes = { acceptedSequenceNumbers: [], refusals: [] };
  for (const { id, sequenceNumber } of changes) {
    if (errorsById.has(id)) {
      const { status, code, fieldErrors } = errorsById.get(id);
      outcomes.refusals.push({ sequenceNumber, error: { status, code, fieldErrors: fieldErrors ?? {} } });
    } else if (acceptedIds.has(id)) {
      outcomes.acceptedSequenceNumbers.push(sequenceNumber);
    }
  }
  return outcomes;
}

async function pushBatch(context, changes) {
  const { database, apiClient, signal } = context;
  const deviceId = await getOrCreateDeviceId(database);
  const sentAt = new Date(database.getCurrentTime()).toISOString();
  const outcomes = matchOutcomes(changes, await requestPush(apiClient, { deviceId, sentAt, changes }, signal));
  await storePushOutcomes(database, outcomes);

  const missingCount = changes.length - outcomes.acceptedSequenceNumbers.length - outcomes.refusals.length;
  if (missingCount > 0) {
    throw new RequestError(`POST /sync/push returned no outcome for ${missingCount} changes`, { code: "server" });
  }
}

/** Pushes the queue in batches until only refused changes remain. A failed request leaves its changes pending. */
export async function pushChanges(context) {
  let changeLimit = MAX_BATCH_CHANGE_COUNT;
  for (;;) {
    const changes = takeBatch(await listPendingRows(context.database, changeLimit)).map(toChange);
    if (changes.length === 0) return;
    try {
      await pushBatch(context, changes);
    } catch (error) {
      // A proxy can have a lower size limit than the server.
      if (error.status !== 413) throw error;
      if (changes.length > 1) {
        changeLimit = Math.ceil(changes.length / 2);
      } else {
        const refusals = [{ sequenceNumber: changes[0].sequenceNumber, error: TOO_LARGE_ERROR }];
        await storePushOutcomes(context.database, { acceptedSequenceNumbers: [], refusals });
      }
    }
  }
}
