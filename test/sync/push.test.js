import { storePulledRecords } from "../../database/pulledRecordRepository";
import { getRecord, saveRecord, saveRecords, updateRecord } from "../../database/recordRepository";
import { discardRefusedRecord, listUnsyncedRecords } from "../../database/unsyncedRecordRepository";
import { buildChild, buildGrowthEntry } from "../support/factories";
import { CAPTIVE_PORTAL_PAGE } from "../support/fakeAdapter";
import { createSyncFixture } from "../support/syncFixture";
import { acceptChanges, refuseChanges } from "../support/syncReplies";

let adapter, database, services, syncEngine;
beforeEach(async () => {
  ({ adapter, database, services, syncEngine } = await createSyncFixture());
});

const saveChild = (fields) => saveRecord(database, "beneficiaries", buildChild(fields));
const listBatches = () => adapter.listRequests("/sync/push").map(({ body }) => body.changes);

function saveChildren(count, fields) {
  const changes = Array.from({ length: count }, () => ({ collection: "beneficiaries", record: buildChild(fields) }));
  return saveRecords(database, changes);
}

test("sends several edits as one change, based on the pulled version", async () => {
  const child = buildChild({ updatedAt: "2026-01-01T00:00:00.000Z" });
  await storePulledRecords(database, { beneficiaries: [child] });
  await updateRecord(database, "beneficiaries", child.id, { name: "First" });
  await updateRecord(database, "beneficiaries", child.id, { name: "Second" });

  await syncEngine.syncNow();

  expect(listBatches()).toMatchObject([[{ payload: { name: "Second" }, baseUpdatedAt: "2026-01-01T00:00:00.000Z" }]]);
});

test("keeps the base of a pending edit when a pull brings a newer version", async () => {
  const child = buildChild({ updatedAt: "2026-01-01T00:00:00.000Z" });
  await storePulledRecords(database, { beneficiaries: [child] });
  await updateRecord(database, "beneficiaries", child.id, { name: "Local" });
  await storePulledRecords(database, { beneficiaries: [{ ...child, updatedAt: "2026-02-01T00:00:00.000Z" }] });

  await syncEngine.syncNow();

  expect(listBatches()).toMatchObject([[{ baseUpdatedAt: "2026-01-01T00:00:00.000Z" }]]);
});

test("bases the edit of a record that the phone does not hold on the version that was edited", async () => {
  const originalRecord = buildChild({ updatedAt: "2026-01-01T00:00:00.000Z" });
  await updateRecord(database, "beneficiaries", originalRecord.id, { name: "Usha" }, { originalRecord });

  await syncEngine.syncNow();

  expect(listBatches()).toMatchObject([[{ baseUpdatedAt: "2026-01-01T00:00:00.000Z" }]]);
});

test("does not reuse a sequence number after the queue empties", async () => {
  await saveChild();
  await syncEngine.syncNow();
  await saveChild();
  await syncEngine.syncNow();

  expect(listBatches()).toMatchObject([[{ sequenceNumber: 1 }], [{ sequenceNumber: 2 }]]);
});

test("sends at most 500 changes in a request", async () => {
  await saveChildren(501);

  await syncEngine.syncNow();

  expect(listBatches().map((batch) => batch.length)).toEqual([500, 1]);
});

test("keeps each request under 5 MB", async () => {
  await saveChildren(40, { name: "आ".repeat(50_000) });

  await syncEngine.syncNow();

  const byteCounts = listBatches().map((batch) => Buffer.byteLength(JSON.stringify(batch)));
  expect(Math.max(...byteCounts)).toBeLessThan(5_000_000);
  expect(listBatches().flat()).toHaveLength(40);
});

test("splits a batch after a 413 and refuses only the change that is too large", async () => {
  await saveChildren(2);
  const largeChild = await saveChild();
  adapter.handlers["/sync/push"] = (request) =>
    request.body.changes.some(({ id }) => id === largeChild.id) ? { status: 413, data: "" } : acceptChanges(request);

  await syncEngine.syncNow();

  expect(await listUnsyncedRecords(database)).toMatchObject([{ id: largeChild.id, error: { status: 413 } }]);
});

test.each([
  ["a lost connection", null, "offline"],
  ["a captive portal's page", CAPTIVE_PORTAL_PAGE, "offline"],
  ["a 429", { status: 429, data: {} }, "throttled"],
  ["a 503", { status: 503, data: "" }, "server"],
  ["JSON from another service", { data: { ok: true } }, "server"],
  ["a response without outcomes", { data: { accepted: [], conflicts: [], errors: [] } }, "server"],
])("%s leaves the queue untouched", async (_, reply, expectedFailure) => {
  await saveChild();
  adapter.handlers["/sync/push"] = () => reply;

  await syncEngine.syncNow();

  expect(syncEngine.getState()).toMatchObject({ pendingCount: 1, refusedCount: 0, failure: expectedFailure });
});

test("reports a repeated server failure once, and a lost connection never", async () => {
  await saveChild();

  for (const reply of [null, { status: 500, data: "" }, { status: 500, data: "" }]) {
    adapter.handlers["/sync/push"] = () => reply;
    await syncEngine.syncNow();
  }

  expect(services.crashReports.errors).toMatchObject([{ status: 500 }]);
});

test("a refusal does not apply to an edit made during the push", async () => {
  const child = await saveChild({ name: "A" });
  adapter.handlers["/sync/push"] = async (request) => {
    adapter.handlers["/sync/push"] = () => null;
    await updateRecord(database, "beneficiaries", child.id, { name: "Asha" });
    return refuseChanges(request);
  };

  await syncEngine.syncNow();

  expect(syncEngine.getState()).toMatchObject({ pendingCount: 1, refusedCount: 0 });
});

test("retries a change with a missing parent once another change is accepted", async () => {
  const child = buildChild();
  await saveRecord(database, "entries", buildGrowthEntry({ beneficiaryId: child.id }));
  adapter.handlers["/sync/push"] = (request) => refuseChanges(request, { status: 409, code: "missingParent" });
  await syncEngine.syncNow();

  adapter.handlers["/sync/push"] = acceptChanges;
  await saveRecord(database, "beneficiaries", child);
  await syncEngine.syncNow();

  expect(listBatches().map(([{ collection }]) => collection)).toEqual(["entries", "beneficiaries", "entries"]);
  expect(await listUnsyncedRecords(database)).toEqual([]);
});

describe("a refused record", () => {
  const child = buildChild({ name: "Pulled" });
  beforeEach(async () => {
    await storePulledRecords(database, { beneficiaries: [child] });
    await updateRecord(database, "beneficiaries", child.id, { name: "Refused" });
    adapter.handlers["/sync/push"] = refuseChanges;
    await syncEngine.syncNow();
  });

  test("is listed with its reason and is not sent again", async () => {
    await syncEngine.syncNow();

    expect(listBatches()).toHaveLength(1);
    expect(await listUnsyncedRecords(database)).toMatchObject([
      { record: { name: "Refused" }, isNew: false, error: { status: 403, code: "forbidden" } },
    ]);
  });

  test("becomes pending when it is corrected", async () => {
    await updateRecord(database, "beneficiaries", child.id, { name: "Corrected" });

    expect(await listUnsyncedRecords(database)).toMatchObject([{ error: null }]);
  });

  test("is replaced by the latest pulled version when it is discarded", async () => {
    const latestChild = { ...child, name: "Latest", updatedAt: "2026-07-01T00:00:00.000Z" };
    await storePulledRecords(database, { beneficiaries: [latestChild] });

    await discardRefusedRecord(database, "beneficiaries", child.id);

    expect(await getRecord(database, "beneficiaries", child.id)).toEqual(latestChild);
    expect(await listUnsyncedRecords(database)).toEqual([]);
  });

  test("is removed with its photo when it is discarded and the server has no version", async () => {
    const { id } = await saveChild({ photoKey: "photo-1" });
    await database.run("INSERT INTO media (key, local_uri, owner_type, owner_id) VALUES ('photo-1', '', '', ?)", [id]);
    await syncEngine.syncNow();

    await discardRefusedRecord(database, "beneficiaries", id);

    expect(await getRecord(database, "beneficiaries", id)).toBeNull();
    expect(await database.query("SELECT key FROM media")).toEqual([]);
  });
});

test("a pending record cannot be discarded", async () => {
  const { id } = await saveChild();

  await discardRefusedRecord(database, "beneficiaries", id);

  expect(await listUnsyncedRecords(database)).toMatchObject([{ id }]);
});
