import { listUnreviewedConflicts, markConflictReviewed } from "../../database/conflictRepository";
import { storePulledRecords } from "../../database/pulledRecordRepository";
import { getSyncStatuses } from "../../database/queueRepository";
import { getRecord } from "../../database/recordRepository";
import { listDifferingFields, restoreLosingFields } from "../../sync/conflicts";
import { buildGrowthEntry } from "../support/factories";
import { openTestDatabase } from "../support/testDatabase";

const winningVersion = buildGrowthEntry({ data: { weightKg: 11, heightCm: 86, zScores: { weightForAge: -0.35 } } });
const losingVersion = {
  ...winningVersion,
  date: "2026-06-14",
  data: { weightKg: 12, heightCm: 86, muacCm: null, zScores: { weightForAge: 0.37 } },
  updatedAt: "2026-06-14T00:00:00.000Z",
  updatedBy: "another-user",
};
const conflict = {
  id: "conflict-1",
  collection: "entries",
  recordId: winningVersion.id,
  winningVersion,
  losingVersion,
};

let database;
beforeEach(async () => {
  database = await openTestDatabase();
  await storePulledRecords(database, { entries: [winningVersion], conflicts: [conflict] });
});

test("lists the differing fields that a person entered", () => {
  expect(listDifferingFields(conflict)).toMatchObject([
    { field: "date", winningValue: "2026-06-15", losingValue: "2026-06-14" },
    { field: "data.weightKg", winningValue: 11, losingValue: 12 },
  ]);
});

test("restores only the chosen fields onto the current record, as a pending edit", async () => {
  await storePulledRecords(database, { entries: [{ ...winningVersion, data: { weightKg: 11, heightCm: 87 } }] });

  await restoreLosingFields(database, conflict, ["data.weightKg"]);

  const entry = await getRecord(database, "entries", winningVersion.id);
  expect(entry).toMatchObject({ date: "2026-06-15", data: { weightKg: 12, heightCm: 87 } });
  expect(await getSyncStatuses(database)).toEqual(new Map([[winningVersion.id, "pending"]]));
  expect(await listUnreviewedConflicts(database)).toEqual([]);
});

test("a reviewed conflict stays reviewed when it is pulled again", async () => {
  await markConflictReviewed(database, conflict.id);

  await storePulledRecords(database, { conflicts: [conflict] });

  expect(await listUnreviewedConflicts(database)).toEqual([]);
});
