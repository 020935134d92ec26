import { storePulledRecords } from "../../database/pulledRecordRepository";
import { countUnsynced, getSyncStatuses } from "../../database/queueRepository";
import {
  getRecord,
  listRecords,
  rewriteRecordsLocally,
  saveRecord,
  saveRecords,
  updateRecord,
} from "../../database/recordRepository";
import { openTestDatabase, TEST_USER_ID } from "../support/testDatabase";

const NOW = "2026-03-10T06:00:00.000Z";
const CHILD = { id: "child-1", centreId: "centre-1", type: "child", name: "Asha", dob: "2024-02-29", phone: null };
const PULLED_CHILD = { ...CHILD, updatedAt: "2026-01-01T00:00:00.000Z", deleted: false };

let database;
beforeEach(async () => {
  database = await openTestDatabase({ getCurrentTime: () => Date.parse(NOW) });
});

const pullChild = (fields) => storePulledRecords(database, { beneficiaries: [{ ...PULLED_CHILD, ...fields }] });
const getChild = () => getRecord(database, "beneficiaries", CHILD.id);

describe("saveRecord", () => {
  test("stamps a new record with its author and time", async () => {
    await saveRecord(database, "beneficiaries", CHILD);

    expect(await getChild()).toEqual({
      ...CHILD,
      deleted: false,
      updatedAt: NOW,
      createdBy: TEST_USER_ID,
      updatedBy: TEST_USER_ID,
    });
  });

  test("writes one pending record for three simultaneous saves", async () => {
    await Promise.all([1, 2, 3].map(() => saveRecord(database, "beneficiaries", CHILD)));

    expect(await listRecords(database, "beneficiaries")).toHaveLength(1);
    expect(await getSyncStatuses(database)).toEqual(new Map([["child-1", "pending"]]));
  });

  test("keeps fields from a newer server", async () => {
    await pullChild({ bloodGroup: "O+" });

    await saveRecord(database, "beneficiaries", { ...CHILD, name: "Asha Devi" });

    expect(await getChild()).toMatchObject({ name: "Asha Devi", bloodGroup: "O+" });
  });

  test("copies centreId to an entry from its beneficiary", async () => {
    await pullChild();

    const entry = await saveRecord(database, "entries", { beneficiaryId: CHILD.id, kind: "growth" });

    expect(entry.centreId).toBe("centre-1");
  });

  test("stores quotes, SQL and Devanagari as text", async () => {
    const name = `आशा "'); DROP TABLE beneficiaries; --`;

    await saveRecord(database, "beneficiaries", { ...CHILD, name });

    expect(await listRecords(database, "beneficiaries", { name })).toMatchObject([{ name }]);
  });

  test("rejects a pull-only collection", async () => {
    await expect(saveRecord(database, "users", { name: "Asha" })).rejects.toThrow("pull-only");
  });

  test("reports a full disk and queues nothing", async () => {
    await database.query("PRAGMA max_page_count = 1");

    const saving = saveRecord(database, "beneficiaries", { ...CHILD, name: "x".repeat(100_000) });

    await expect(saving).rejects.toThrow("disk is full");
    expect(await countUnsynced(database)).toMatchObject({ pendingCount: 0 });
  });
});

test("saveRecords saves nothing when one record fails", async () => {
  const saving = saveRecords(database, [
    { collection: "beneficiaries", record: CHILD },
    { collection: "entries", record: { beneficiaryId: "missing" } },
  ]);

  await expect(saving).rejects.toThrow('beneficiaryId "missing"');
  expect(await getChild()).toBeNull();
  expect(await countUnsynced(database)).toMatchObject({ pendingCount: 0 });
});

describe("updateRecord", () => {
  test("keeps a field that a pull changed while the form was open", async () => {
    await pullChild({ phone: "9000000002", updatedAt: "2026-02-01T00:00:00.000Z" });

    const formValues = { name: "Asha Devi", phone: null };
    await updateRecord(database, "beneficiaries", CHILD.id, formValues, { originalRecord: PULLED_CHILD });

    expect(await getChild()).toMatchObject({ name: "Asha Devi", phone: "9000000002" });
  });

  test("queues nothing when no value changes", async () => {
    await pullChild();

    await updateRecord(database, "beneficiaries", CHILD.id, { name: "Asha" });

    expect(await countUnsynced(database)).toMatchObject({ pendingCount: 0 });
  });

  test("queues the edit of a record that left the phone while the form was open", async () => {
    await updateRecord(database, "beneficiaries", CHILD.id, { name: "Usha" }, { originalRecord: PULLED_CHILD });

    expect(await getSyncStatuses(database)).toEqual(new Map([["child-1", "pending"]]));
  });
});

describe("listRecords", () => {
  beforeEach(() =>
    storePulledRecords(database, {
      beneficiaries: [
        { ...PULLED_CHILD, id: "a", dob: "2022-01-01", motherId: "mother-1" },
        { ...PULLED_CHILD, id: "b", dob: "2023-01-01", centreId: "centre-2" },
        { ...PULLED_CHILD, id: "c", dob: "2024-01-01", centreId: "centre-3" },
        { ...PULLED_CHILD, id: "deleted", deleted: true },
      ],
    }),
  );

  test.each([
    [{}, ["a", "b", "c"]],
    [{ centreId: "centre-1" }, ["a"]],
    [{ centreId: ["centre-2", "centre-3"] }, ["b", "c"]],
    [{ centreId: [] }, []],
    [{ motherId: null }, ["b", "c"]],
    [{ dob: { from: "2023-01-01" } }, ["b", "c"]],
    [{ dob: { to: "2023-01-01" } }, ["a", "b"]],
    [{ dob: { from: "2022-01-02", to: "2023-01-01" } }, ["b"]],
  ])("filter %j matches the non-deleted records %j", async (filters, expectedIds) => {
    const records = await listRecords(database, "beneficiaries", filters);

    expect(records.map(({ id }) => id).sort()).toEqual(expectedIds);
  });

  test("rejects a field without a column", async () => {
    await expect(listRecords(database, "beneficiaries", { phone: "1" })).rejects.toThrow('no column for field "phone"');
  });
});

test("a pull does not overwrite a pending record", async () => {
  await saveRecord(database, "beneficiaries", { ...CHILD, name: "Local" });

  await pullChild({ name: "Server" });

  expect(await getChild()).toMatchObject({ name: "Local" });
});

test("a local rewrite neither queues the record nor changes updatedAt", async () => {
  await pullChild();

  await rewriteRecordsLocally(database, "beneficiaries", [{ ...PULLED_CHILD, status: "exited", updatedAt: NOW }]);

  expect(await getChild()).toEqual({ ...PULLED_CHILD, status: "exited" });
  expect(await countUnsynced(database)).toMatchObject({ pendingCount: 0 });
});
