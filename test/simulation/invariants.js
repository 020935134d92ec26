import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";

import { listUnsyncedRecords } from "../../database/unsyncedRecordRepository";
import { signInToApi } from "../support/apiSession";
import { getMarker, SIMULATED_COLLECTIONS } from "./markers";
import { CRASH_MESSAGE } from "./simulatedDevice";

/** Returns the markers that are stored, in a conflict, or succeeded by a later edit that is. */
async function listKeptMarkers({ server, centres, previousMarkers }, serverRecords) {
  const conflicts = await server.queryDatabase(
    "SELECT collection, losing_version AS record FROM sync_conflict WHERE centre_id = ANY($1)",
    [centres.map(({ id }) => id)],
  );
  const markers = new Set([
    ...SIMULATED_COLLECTIONS.flatMap((name) => (serverRecords[name] ?? []).map((record) => getMarker(name, record))),
    ...conflicts.map(({ collection, record }) => getMarker(collection, record)),
  ]);
  // A Set also iterates over the members that are added meanwhile.
  for (const marker of markers) markers.add(previousMarkers.get(marker));
  return markers;
}

async function listDivergentCollections(device, serverRecords, refusedIds) {
  const { centreIds } = device.sessionManager.getState().profile;
  const isInScope = (record) => centreIds.includes(record.centreId ?? record.id);
  // A centre's lastSyncAt is not an edit, and reaches only supervisors and administrators promptly.
  const listComparable = (records) =>
    sortBy(records, "id")
      .filter(({ id, deleted }) => !deleted && !refusedIds.has(id))
      .map(({ lastSyncAt, ...record }) => record);

  const divergentCollections = [];
  for (const name of SIMULATED_COLLECTIONS) {
    const expected = listComparable((serverRecords[name] ?? []).filter(isInScope));
    if (!isEqual(listComparable(await device.listRecords(name)), expected)) divergentCollections.push(name);
  }
  return divergentCollections;
}

async function listDeviceViolations(device, serverRecords, keptMarkers) {
  const unsyncedRecords = await listUnsyncedRecords(device.database);
  const refusedRecords = unsyncedRecords.filter(({ error }) => error);
  const refusedMarkers = new Set(refusedRecords.map(({ collection, record }) => getMarker(collection, record)));
  const refusedIds = new Set(refusedRecords.map(({ id }) => id));

  return [
    ...unsyncedRecords.filter(({ error }) => !error).map(({ id }) => `record ${id} is still pending`),
    ...refusedRecords
      .filter(({ error }) => error.code === "invalid")
      .map(({ id, error }) => `valid record ${id} was refused: ${JSON.stringify(error.fieldErrors)}`),
    ...(await listDivergentCollections(device, serverRecords, refusedIds)).map((name) => `${name} differ`),
    ...[...device.lastMarkerById]
      .filter(([, marker]) => !keptMarkers.has(marker) && !refusedMarkers.has(marker))
      .map(([id, marker]) => `"${marker}" of record ${id} is lost`),
    ...device.services.crashReports.errors
      .filter(({ message }) => message !== CRASH_MESSAGE)
      .map(({ message }) => `reported "${message}"`),
  ];
}

/** Returns a description of each lost version and each difference between a fully synced device and the server. */
export async function listViolations(run) {
  const { changes: serverRecords } = await (await signInToApi(run.server, run.accounts.supervisor)).pullAll();
  const keptMarkers = await listKeptMarkers(run, serverRecords);
  const violations = [];
  for (const [index, device] of run.devices.entries()) {
    const descriptions = await listDeviceViolations(device, serverRecords, keptMarkers);
    violations.push(...descriptions.map((description) => `Device ${index} (${device.account.role}): ${description}`));
  }
  return violations;
}
