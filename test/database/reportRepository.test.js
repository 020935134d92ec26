import { storePulledRecords } from "../../database/pulledRecordRepository";
import { listRecords, saveRecord, updateRecord } from "../../database/recordRepository";
import { getReport, listReportScopes } from "../../database/reportRepository";
import { deleteExpiredSummaries } from "../../database/summaryRepository";
import { getTrends } from "../../database/trendRepository";
import dataset from "../cases/centreSummary.json";
import { TODAY, buildCentre, buildServerSummary, buildGrowthEntry, buildRegion } from "../support/factories";
import { buildDatasetRecords } from "../support/summaryDataset";
import { openCentreDatabase } from "./openCentreDatabase";

const district = buildRegion({ name: "Sitapur" });
const project = buildRegion({ name: "Khairabad", parentId: district.id });
const rampur = buildRegion({ name: "Rampur", parentId: project.id });
const sonari = buildRegion({ name: "Sonari", parentId: project.id });
const heldCentre = buildCentre({ name: "Rampur 1", regionId: rampur.id });
const remoteCentre = buildCentre({ name: "Sonari 1", regionId: sonari.id });
const remoteFigures = { beneficiaries: { child: 40 }, monitoring: { inspections: 1, scored: 1, scoreSum: 29.5 } };

let database;

const getMayReport = (scope = {}) => getReport(database, { scope, month: "2026-05", today: TODAY });
const getMayMuac = async () => (await getMayReport({ centreId: heldCentre.id })).figures.muac;

async function listTrendValues(metricName, { scope = {}, month = "2026-06" } = {}) {
  const trends = await getTrends(database, { scope, month, today: TODAY, metricNames: [metricName] });
  return trends[metricName].map(({ value }) => value);
}

beforeEach(async () => {
  const records = {
    regions: [district, project, rampur, sonari],
    centres: [heldCentre, remoteCentre],
    centreSummaries: [
      buildServerSummary({ centreId: remoteCentre.id, month: "2026-05", figures: remoteFigures }),
      buildServerSummary({ centreId: heldCentre.id, month: "2026-05", figures: { beneficiaries: { child: 999 } } }),
    ],
    ...buildDatasetRecords(heldCentre.id),
  };
  database = await openCentreDatabase(records, [heldCentre.id]);
});
afterEach(() => database.close());

describe("a report", () => {
  test.each(dataset.cases)("reads the shared dataset from SQLite: $title", async ({ month, expected }) => {
    const { summaries } = await getReport(database, { scope: { centreId: heldCentre.id }, month, today: TODAY });

    expect(summaries[0]).toMatchObject(expected);
  });

  test("adds a held centre's records to the server's summaries of the other centres", async () => {
    expect((await getMayReport()).figures.beneficiaries.child).toBe(47);
  });

  test("covers only the centres of the chosen region", async () => {
    expect((await getMayReport({ regionId: sonari.id })).figures.beneficiaries.child).toBe(40);
  });

  test("drills down to the first level that divides the centres", async () => {
    const { areas } = await getMayReport({ regionId: district.id });

    expect(areas.map(({ name, figures }) => [name, figures.beneficiaries.child])).toEqual([
      ["Rampur", 7],
      ["Sonari", 40],
    ]);
  });

  test("lists a centre that belongs to no sub-region after the sub-regions", async () => {
    await storePulledRecords(database, { centres: [buildCentre({ name: "Block office", regionId: project.id })] });

    expect((await getMayReport()).areas.map(({ name }) => name)).toEqual(["Rampur", "Sonari", "Block office"]);
  });

  test("lists centres by the value of the numbers in their names", async () => {
    const centres = ["Rampur 10", "rampur 2"].map((name) => buildCentre({ name, regionId: rampur.id }));
    await storePulledRecords(database, { centres });

    const { areas } = await getMayReport({ regionId: rampur.id });

    expect(areas.map(({ name }) => name)).toEqual(["Rampur 1", "rampur 2", "Rampur 10"]);
  });

  test("leaves out a deleted centre", async () => {
    await storePulledRecords(database, { centres: [{ ...remoteCentre, deleted: true }] });

    expect((await getMayReport()).figures.beneficiaries.child).toBe(7);
  });

  test("counts the centres whose summary has not arrived", async () => {
    const report = await getReport(database, { scope: {}, month: "2026-06", today: TODAY });

    expect(report.unavailableCount).toBe(1);
  });

  test("offers only the regions that narrow it", async () => {
    expect((await listReportScopes(database)).regions.map(({ name }) => name)).toEqual(["Rampur", "Sonari"]);
  });
});

describe("a past month that was already computed", () => {
  beforeEach(() => getMayMuac());

  test("counts an unsynced entry for that month at once", async () => {
    const entry = { centreId: heldCentre.id, beneficiaryId: "deepak", date: "2026-05-30", data: { muacCm: 11 } };
    await saveRecord(database, "entries", buildGrowthEntry(entry));

    expect(await getMayMuac()).toMatchObject({ severe: 2, notMeasured: 0 });
  });

  test("follows a corrected entry", async () => {
    const [entry] = await listRecords(database, "entries", { beneficiaryId: "kiran", kind: "growth" });
    await updateRecord(database, "entries", entry.id, { data: { muacCm: 14.1 } });

    expect(await getMayMuac()).toMatchObject({ severe: 0, normal: 2 });
  });
});

describe("a trend", () => {
  test("has six months, with null for those without records", async () => {
    expect(await listTrendValues("beneficiaries")).toEqual([null, null, null, 8, 51, 8]);
  });

  test("has zero for a month with beneficiaries in which nothing happened", async () => {
    expect(await listTrendValues("births", { scope: { centreId: remoteCentre.id } })).toEqual([
      null,
      null,
      null,
      null,
      0,
      null,
    ]);
  });

  test("averages the scores of held and other centres by India's months", async () => {
    expect(await listTrendValues("score")).toEqual([null, null, null, 62.5, 60, 90]);
  });

  test("omits the months that the server no longer summarizes", async () => {
    await updateRecord(database, "beneficiaries", "asha", { registrationDate: "2025-01-01" });

    expect(await listTrendValues("beneficiaries", { month: "2025-07" })).toEqual([null, null, null, null, 1, 1]);
  });
});

test("keeps only the 13 newest months of server summaries", async () => {
  const centreSummaries = ["2025-04", "2025-05"].map((month) =>
    buildServerSummary({ centreId: remoteCentre.id, month }),
  );
  await storePulledRecords(database, { centreSummaries });

  await deleteExpiredSummaries(database);

  const summaries = await listRecords(database, "centreSummaries", { centreId: remoteCentre.id });
  expect(summaries.map(({ month }) => month).sort()).toEqual(["2025-05", "2026-05"]);
});
