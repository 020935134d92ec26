import { getCachedCentreValues } from "../../database/centreCache";
import { storePulledRecords } from "../../database/pulledRecordRepository";
import { listRecords, saveRecord } from "../../database/recordRepository";
import { openTestDatabase } from "../support/testDatabase";

const CHILD = { id: "child-1", centreId: "a", updatedAt: "2026-01-01T00:00:00.000Z", deleted: false };

let database;
let countBeneficiaries;
beforeEach(async () => {
  database = await openTestDatabase();
  countBeneficiaries = jest.fn(async (centreId) => (await listRecords(database, "beneficiaries", { centreId })).length);
});

async function getCounts({ computeValue = countBeneficiaries, ...options } = {}) {
  const request = { centreIds: ["a", "b"], name: "count", cacheKey: "day-1", ...options };
  return Object.fromEntries(await getCachedCentreValues(database, request, computeValue));
}

test("computes each centre once", async () => {
  await getCounts();

  expect(await getCounts()).toEqual({ a: 0, b: 0 });
  expect(countBeneficiaries).toHaveBeenCalledTimes(2);
});

test("returns the computed values when the disk is too full to store them", async () => {
  const largeValue = "x".repeat(100_000);
  await database.query("PRAGMA max_page_count = 1");

  expect(await getCounts({ computeValue: async () => largeValue })).toEqual({ a: largeValue, b: largeValue });
});

test("parses an unchanged value once", async () => {
  const computeValue = async () => ({ count: 1 });
  await getCounts({ computeValue });

  const [firstRead, secondRead] = [await getCounts({ computeValue }), await getCounts({ computeValue })];

  expect(secondRead.a).toBe(firstRead.a);
});

test("replaces a parsed value once its row is recomputed", async () => {
  await getCounts();
  await getCounts();
  await saveRecord(database, "beneficiaries", { centreId: "a" });
  await getCounts();

  expect(await getCounts()).toEqual({ a: 1, b: 0 });
});

test("recomputes for another cacheKey", async () => {
  await getCounts();

  await getCounts({ cacheKey: "day-2" });

  expect(countBeneficiaries).toHaveBeenCalledTimes(4);
});

test.each([
  ["a save", () => saveRecord(database, "beneficiaries", { centreId: "a" }), 2],
  ["a pull", () => storePulledRecords(database, { beneficiaries: [{ ...CHILD, deleted: true }] }), 0],
  ["a removal", () => database.run("DELETE FROM beneficiaries"), 0],
  ["an edit of the centre", () => saveRecord(database, "centres", { id: "a" }), 1],
])("%s invalidates only the affected centre", async (_, write, expectedCount) => {
  await storePulledRecords(database, { beneficiaries: [CHILD] });
  await getCounts();
  countBeneficiaries.mockClear();

  await write();

  expect(await getCounts()).toEqual({ a: expectedCount, b: 0 });
  expect(countBeneficiaries.mock.calls).toEqual([["a"]]);
});

test("keeps a value after a write to a table that it does not depend on", async () => {
  await getCounts({ tables: ["beneficiaries"] });

  await saveRecord(database, "homeVisits", { centreId: "a" });

  await getCounts({ tables: ["beneficiaries"] });
  expect(countBeneficiaries).toHaveBeenCalledTimes(2);
});

test.each([
  ["2026-05-31", 1],
  ["2026-05-31T18:00:00.000Z", 1],
  ["2026-06-01", 0],
  [undefined, 1],
])("with lastDate 31 May, a record dated %s invalidates %i centres", async (date, expectedCount) => {
  await getCounts({ lastDate: "2026-05-31" });
  countBeneficiaries.mockClear();

  await saveRecord(database, "homeVisits", { centreId: "a", date });

  await getCounts({ lastDate: "2026-05-31" });
  expect(countBeneficiaries).toHaveBeenCalledTimes(expectedCount);
});

test("does not cache a value whose records changed during the computation", async () => {
  await getCounts({
    async computeValue(centreId) {
      const count = await countBeneficiaries(centreId);
      await saveRecord(database, "beneficiaries", { centreId });
      return count;
    },
  });

  expect(await getCounts()).toEqual({ a: 1, b: 1 });
});
