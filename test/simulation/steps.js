import { randomUUID } from "node:crypto";

import { discardRefusedRecord, listUnsyncedRecords, retryRefusedRecord } from "../../database/unsyncedRecordRepository";
import { addDays, getToday, toNoonTimestamp } from "../../domain/calendar";
import { buildChild, buildNutritionEntry, buildVisit } from "../support/factories";
import { failWithNetworkError } from "../support/fakeAdapter";
import { applyMarker, getMarker, SIMULATED_COLLECTIONS } from "./markers";
import { CRASH_MESSAGE } from "./simulatedDevice";

const MILLISECONDS_PER_YEAR = 365 * 86_400_000;
export const CLOCK_OFFSETS_MS = [0, 0, 20_000, -3_600_000, -50 * MILLISECONDS_PER_YEAR, 8 * MILLISECONDS_PER_YEAR];
// A sync with changes makes about this many database calls and requests.
const MAX_CALL_COUNT_BEFORE_CRASH = 90;

async function saveVersion(run, device, collection, record, previousMarker) {
  const marker = `Version ${run.previousMarkers.size + 1}`;
  run.previousMarkers.set(marker, previousMarker);
  const savedRecord = await device.saveRecord(collection, applyMarker(collection, record, marker));
  device.lastMarkerById.set(savedRecord.id, marker);
  run.counts.saves += 1;
}

async function createRecord(run, device) {
  const yesterday = addDays(getToday(), -1);
  const child = run.pickItem(await device.listRecords("beneficiaries"));
  const collection = child ? run.pickItem(["beneficiaries", "entries", "homeVisits"]) : "beneficiaries";
  const centreId = run.pickItem(device.sessionManager.getState().profile.centreIds);
  const ownerFields = { beneficiaryId: child?.id, centreId: child?.centreId };
  const recordByCollection = {
    beneficiaries: buildChild({ centreId, dob: addDays(yesterday, -700), registrationDate: yesterday }),
    entries: buildNutritionEntry({ ...ownerFields, date: yesterday }),
    homeVisits: buildVisit({ ...ownerFields, date: toNoonTimestamp(yesterday) }),
  };
  await saveVersion(run, device, collection, { ...recordByCollection[collection], id: randomUUID() });
}

async function changeRecord(run, device, collections, fields) {
  const collection = run.pickItem(collections);
  const record = run.pickItem(await device.listRecords(collection));
  if (record) await saveVersion(run, device, collection, { ...record, ...fields }, getMarker(collection, record));
}

const editRecord = (run, device) => changeRecord(run, device, SIMULATED_COLLECTIONS);

// A worker's deletion is refused, which also exercises the refusal path.
const deleteRecord = (run, device) =>
  changeRecord(run, device, ["beneficiaries", "entries", "homeVisits"], { deleted: true });

async function reassignWorker(run) {
  const worker = run.pickItem(run.devices.filter(({ account }) => account.role === "worker")).account;
  const sql = "UPDATE centres_assignment SET centre_id = $1 WHERE user_id = $2";
  await run.server.queryDatabase(sql, [run.pickItem(run.centres).id, worker.id]);
  run.counts.reassignments += 1;
}

async function resolveRefusal(run, device) {
  const item = run.pickItem((await listUnsyncedRecords(device.database)).filter(({ error }) => error));
  if (!item) return;
  if (run.random() < 0.5) {
    await retryRefusedRecord(device.database, item.collection, item.id);
  } else {
    await discardRefusedRecord(device.database, item.collection, item.id);
    device.lastMarkerById.delete(item.id);
  }
}

async function deliverDelayedPush(run) {
  await run.pickItem(run.delayedPushes)?.();
}

function changeClock(run, device) {
  device.clockOffsetMs = run.pickItem(CLOCK_OFFSETS_MS);
}

async function sendUnreliably(run, device, config, send) {
  const fault = run.pickItem(["dropRequest", "loseResponse", "duplicateRequest", "editMeanwhile", ...Array(6)]);
  if (fault) run.counts.networkFaults += 1;
  if (fault && config.url === "/sync/push") run.delayedPushes.push(() => send({ ...config, signal: undefined }));
  if (fault === "dropRequest") failWithNetworkError(config);
  const response = await send(config);
  if (fault === "loseResponse") failWithNetworkError(config);
  if (fault === "editMeanwhile") await editRecord(run, device);
  return fault === "duplicateRequest" ? send(config) : response;
}

async function syncUnreliably(run, device) {
  if (run.random() < 0.3) device.scheduleCrash(Math.floor(run.random() * MAX_CALL_COUNT_BEFORE_CRASH));
  await device.sync(device.interruptCall((config, send) => sendUnreliably(run, device, config, send)));
  if (await device.recoverFromCrash()) run.counts.crashes += 1;
}

async function crashDuringEdit(run, device) {
  device.scheduleCrash(Math.floor(run.random() * 10));
  await editRecord(run, device).catch((error) => {
    if (error.message !== CRASH_MESSAGE) throw error;
  });
  if (await device.recoverFromCrash()) run.counts.crashes += 1;
}

const WEIGHT_BY_STEP = new Map([
  [createRecord, 6],
  [editRecord, 18],
  [deleteRecord, 2],
  [reassignWorker, 2],
  [resolveRefusal, 3],
  [deliverDelayedPush, 2],
  [changeClock, 1],
  [crashDuringEdit, 1],
  [syncUnreliably, 15],
]);

/** Each step is `(run, device) => Promise<void>` and occurs as often as its weight. */
export const WEIGHTED_STEPS = [...WEIGHT_BY_STEP].flatMap(([step, weight]) => Array(weight).fill(step));
