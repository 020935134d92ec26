import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import accounts from "../../dev/accounts.json";
import { BENCHMARK_SIZES, generateBenchmarkData } from "../../dev/generator/benchmarkData";
import { generateSeed } from "../../dev/generator/seed";
import { WRITABLE_COLLECTIONS } from "../../database/collections";
import { listImplausibleScores } from "../../domain/growth";
import { listEntriesOfKind } from "../../domain/records";
import { validateRecord } from "../../domain/validation";

function mergeRecordSets(recordSets) {
  const records = {};
  for (const recordSet of recordSets) {
    for (const [collection, members] of Object.entries(recordSet)) (records[collection] ??= []).push(...members);
  }
  return records;
}

function listValidationErrors(records, today) {
  const beneficiariesById = keyBy(records.beneficiaries, "id");
  return WRITABLE_COLLECTIONS.flatMap(({ name }) =>
    (records[name] ?? []).flatMap((record) => {
      const errors = validateRecord(name, record, { today, beneficiary: beneficiariesById[record.beneficiaryId] });
      return Object.keys(errors).length > 0 ? [{ collection: name, record, errors }] : [];
    }),
  );
}

// A month's middle, a month's first day that is also a Sunday, and a leap day.
describe.each(["2026-06-15", "2026-11-01", "2028-02-29"])("the seed on %s", (today) => {
  const seed = mergeRecordSets(generateSeed({ today }));
  const findUser = (key) => seed.users.find(({ phone }) => phone === accounts[key].phone);
  const listCentreRecords = (collection, key) =>
    seed[collection].filter(({ centreId }) => findUser(key).centreIds.includes(centreId));

  const activeChildren = listCentreRecords("beneficiaries", "worker").filter(
    ({ type, status }) => type === "child" && status === "active",
  );
  const entriesByBeneficiary = groupBy(seed.entries, "beneficiaryId");
  const latestGrowthEntries = activeChildren.map(({ id }) =>
    listEntriesOfKind(entriesByBeneficiary[id], "growth").at(-1),
  );

  test("passes the app's validation", () => {
    expect(listValidationErrors(seed, today)).toEqual([]);
  });

  test("has unique ids", () => {
    const ids = Object.values(seed).flatMap((records) => records.map(({ id }) => id));
    expect(new Set(ids).size).toBe(ids.length);
  });

  test("has no record saved after the start of the day", () => {
    const startOfDay = Date.parse(`${today}T00:00:00+05:30`);
    expect(
      Object.values(seed)
        .flat()
        .filter(({ updatedAt }) => Date.parse(updatedAt) > startOfDay),
    ).toEqual([]);
  });

  test("has no implausible measurement", () => {
    const growthEntries = seed.entries.filter(({ kind }) => kind === "growth");
    expect(growthEntries.flatMap(({ data }) => listImplausibleScores(data.zScores))).toEqual([]);
  });

  test("assigns the worker and the coworker to Rampur 2", () => {
    const centre = seed.centres.find(({ code }) => code === "09157010214");
    expect(centre.name).toBe("Rampur 2");
    expect([findUser("worker").centreIds, findUser("coworker").centreIds]).toEqual([[centre.id], [centre.id]]);
  });

  test("leaves the new worker's only centre without beneficiaries", () => {
    expect(findUser("newWorker").centreIds).toHaveLength(1);
    expect(listCentreRecords("beneficiaries", "newWorker")).toEqual([]);
  });

  test("gives the worker two severely and four moderately malnourished children", () => {
    const entriesByStatus = groupBy(latestGrowthEntries, "nutritionStatus");
    expect([entriesByStatus.severe.length, entriesByStatus.moderate.length]).toEqual([2, 4]);
  });

  test("leaves some of the worker's children to be weighed this month", () => {
    const weighedCount = latestGrowthEntries.filter(({ date }) => date.startsWith(today.slice(0, 7))).length;
    expect(weighedCount / activeChildren.length).toBeGreaterThan(0.6);
    expect(weighedCount / activeChildren.length).toBeLessThan(0.9);
  });
});

test("the seed is the same on every run of one day", () => {
  expect([...generateSeed({ today: "2026-06-15" })]).toEqual([...generateSeed({ today: "2026-06-15" })]);
});

test("the benchmark's centre has about 4,000 records", () => {
  const records = mergeRecordSets(generateBenchmarkData({ ...BENCHMARK_SIZES.centre, today: "2026-06-15" }));
  expect(Object.values(records).flat().length / 1000).toBeCloseTo(4, 0);
});

test("the centres of the benchmark's district pass the app's validation", () => {
  const options = { ...BENCHMARK_SIZES.district, centreCount: 3, today: "2026-06-15" };
  expect(listValidationErrors(mergeRecordSets(generateBenchmarkData(options)), "2026-06-15")).toEqual([]);
});
