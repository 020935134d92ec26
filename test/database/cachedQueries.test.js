import { searchBeneficiaries } from "../../database/beneficiaryListRepository";
import { clearCentreCache } from "../../database/centreCache";
import { getCentreCounts } from "../../database/centreCountRepository";
import { listDailyProgress } from "../../database/dailyWorkRepository";
import { precomputeCentreValues } from "../../database/precomputeCentreValues";
import { saveRecord } from "../../database/recordRepository";
import { getReport } from "../../database/reportRepository";
import { listFlaggedPeople } from "../../database/riskRepository";
import { getTrends } from "../../database/trendRepository";
import { listDueVisitRows } from "../../database/visitListRepository";
import { listZScoreUpdates } from "../../database/zScoreRepository";
import {
  buildChild,
  buildDailyRegister,
  buildGrowthEntry,
  buildMonitoringRecord,
  buildPregnantWoman,
  buildVisit,
  CENTRE_ID,
  TODAY,
} from "../support/factories";
import { openCentreDatabase } from "./openCentreDatabase";

const PARAMS = {
  centreIds: [CENTRE_ID],
  scope: {},
  month: "2026-05",
  metricNames: ["coverage", "visits"],
  searchText: "asha",
  today: TODAY,
};
// 23:30 on 31 May in India.
const END_OF_MAY = "2026-05-31T18:00:00.000Z";

const child = buildChild({ dob: "2022-06-15", registrationDate: "2026-04-01" });
const woman = buildPregnantWoman({ registrationDate: "2026-04-01" });
const entry = buildGrowthEntry({ beneficiaryId: child.id, date: "2026-05-20", data: { weightKg: 15, muacCm: 11 } });

let database;
beforeEach(async () => {
  database = await openCentreDatabase({ beneficiaries: [child, woman], entries: [entry] });
});

/** Returns the names of the values that `runQuery` had to compute. */
async function listComputedNames(runQuery, params) {
  const run = jest.fn(database.run);
  await runQuery({ ...database, run }, { ...PARAMS, ...params });
  return run.mock.calls.filter(([sql]) => sql.startsWith("REPLACE")).map(([, [name]]) => name);
}

describe.each([
  ["getCentreCounts", getCentreCounts],
  ["getReport", getReport],
  ["listDailyProgress", listDailyProgress],
  ["listDueVisitRows", listDueVisitRows],
  ["listFlaggedPeople", listFlaggedPeople],
  ["listZScoreUpdates", listZScoreUpdates],
  ["searchBeneficiaries", searchBeneficiaries],
])("the cached result of %s equals a recomputed one", (_, runQuery) => {
  test.each([
    ["a centre is renamed", "centres", { id: CENTRE_ID, name: "Sonari" }],
    ["a child is registered", "beneficiaries", buildChild({ registrationDate: "2026-05-01" })],
    ["a date of birth is corrected", "beneficiaries", { ...child, dob: "2021-01-01" }],
    ["a woman is deleted", "beneficiaries", { ...woman, deleted: true }],
    ["a child is measured", "entries", buildGrowthEntry({ beneficiaryId: child.id })],
    ["an entry moves to the next month", "entries", { ...entry, date: TODAY }],
    ["a late visit is entered", "homeVisits", buildVisit({ beneficiaryId: woman.id, date: END_OF_MAY })],
    ["a visit is made", "homeVisits", buildVisit({ beneficiaryId: woman.id })],
    ["a late inspection is entered", "monitoringRecords", buildMonitoringRecord({ date: END_OF_MAY })],
    ["a late register is entered", "dailyRegisters", buildDailyRegister({ date: "2026-05-31" })],
    ["today's register is saved", "dailyRegisters", buildDailyRegister({ presentChildIds: [child.id] })],
  ])("after %s", async (_description, collection, record) => {
    await runQuery(database, PARAMS);
    await saveRecord(database, collection, record);

    const cachedResult = await runQuery(database, PARAMS);

    await clearCentreCache(database);
    expect(cachedResult).toEqual(await runQuery(database, PARAMS));
  });
});

describe("after precomputeCentreValues", () => {
  const SATURDAY = "2026-06-13";
  beforeEach(() => precomputeCentreValues(database, { centreIds: [CENTRE_ID], today: SATURDAY }));

  describe.each([SATURDAY, "2026-06-15"])("on %s", (today) => {
    test.each([
      ["getCentreCounts", getCentreCounts],
      ["listDueVisitRows", listDueVisitRows],
      ["listFlaggedPeople", listFlaggedPeople],
      ["searchBeneficiaries", searchBeneficiaries],
    ])("%s computes nothing", async (_, runQuery) => {
      expect(await listComputedNames(runQuery, { today })).toEqual([]);
    });
  });

  test("the trend of the previous month computes nothing", async () => {
    expect(await listComputedNames(getTrends, { today: SATURDAY })).toEqual([]);
  });

  test("a new entry makes a trend compute only its month", async () => {
    await saveRecord(database, "entries", buildGrowthEntry({ beneficiaryId: child.id, date: SATURDAY }));

    expect(await listComputedNames(getTrends, { month: "2026-06", today: SATURDAY })).toEqual(["summary:2026-06"]);
  });
});

test("precomputeCentreValues computes nothing once its signal is aborted", async () => {
  expect(await listComputedNames(precomputeCentreValues, { signal: AbortSignal.abort() })).toEqual([]);
});
