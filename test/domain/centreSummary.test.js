import sumBy from "lodash/sumBy";

import { buildCentreSummary, listFigurePeople } from "../../domain/summary/centreSummary";
import { getFigure, isEmptyFigures, sumFigures } from "../../domain/summary/figures";
import * as rates from "../../domain/summary/rates";
import dataset from "../cases/centreSummary.json";
import {
  TODAY,
  buildChild,
  buildGrowthEntry,
  buildLactatingWoman,
  buildMonitoringRecord,
  buildPregnantWoman,
} from "../support/factories";
import { buildDatasetRecords } from "../support/summaryDataset";

const NO_RECORDS = { beneficiaries: [], entries: [], homeVisits: [], monitoringRecords: [], dailyRegisters: [] };

const summarizeMay = (records, today = TODAY) => buildCentreSummary({ ...NO_RECORDS, ...records }, "2026-05", today);

describe("the shared dataset", () => {
  test.each(dataset.cases)("$title", ({ month, expected }) => {
    expect(buildCentreSummary(buildDatasetRecords(), month, dataset.today)).toEqual(expected);
  });
});

describe("a past month", () => {
  const child = buildChild({ dob: "2020-06-10", registrationDate: "2026-04-01" });
  const woman = buildPregnantWoman({ lmpDate: "2025-09-01", registrationDate: "2026-04-01" });

  test.each([
    ["a child turns six", child, { status: "exited", exitDate: "2026-06-10", exitReason: "turnedSix" }],
    ["a woman delivers", woman, { type: "lactating", deliveryDate: "2026-06-05", pregnancyOutcome: "liveBirth" }],
    ["someone leaves", woman, { status: "transferred", exitDate: "2026-06-01", exitReason: "movedAway" }],
  ])("is unchanged after %s", (_, beneficiary, laterFields) => {
    const summaryAtMonthEnd = summarizeMay({ beneficiaries: [beneficiary] }, "2026-05-31");

    expect(summarizeMay({ beneficiaries: [{ ...beneficiary, ...laterFields }] })).toEqual(summaryAtMonthEnd);
  });

  test("keeps the score of an earlier inspection as its latest", () => {
    const monitoringRecords = [buildMonitoringRecord({ date: "2026-02-10T06:30:00.000Z", score: 55 })];

    expect(summarizeMay({ monitoringRecords })).toEqual({
      figures: {},
      latestScore: 55,
      latestInspectionDate: "2026-02-10",
    });
  });
});

test("a child measured twice counts once, by the later measurement", () => {
  const child = buildChild({ registrationDate: "2026-04-01" });
  const entries = [
    buildGrowthEntry({ beneficiaryId: child.id, date: "2026-05-20", data: { muacCm: 13 } }),
    buildGrowthEntry({ beneficiaryId: child.id, date: "2026-05-02", data: { muacCm: 11 } }),
  ];

  const { figures } = summarizeMay({ beneficiaries: [child], entries });

  expect([figures.growth, figures.muac]).toEqual([{ measured: 1 }, { normal: 1 }]);
});

test("a returning mother's second record is not a second delivery", () => {
  const dates = { deliveryDate: "2026-05-10", registrationDate: "2026-05-10" };
  const first = buildLactatingWoman({ ...dates, status: "exited", exitDate: "2026-06-01", exitReason: "movedAway" });
  const second = buildLactatingWoman({ ...dates, registrationDate: "2026-06-12", previousRecordId: first.id });

  expect(summarizeMay({ beneficiaries: [first, second] }).figures.changes.liveDeliveries).toBe(1);
});

describe("the people behind a figure", () => {
  const listMayPeople = (path) => listFigurePeople(buildDatasetRecords(), { path, month: "2026-05", today: TODAY });

  test("are the ones that it counted", () => {
    expect(listMayPeople("growth.severe").map(({ beneficiary }) => beneficiary.name)).toEqual(["Asha", "Kiran"]);
  });

  test("have shares that add up to the figure", () => {
    expect(sumBy(listMayPeople("visits.notDone"), "amount")).toBe(5);
  });
});

describe("figures of several centres", () => {
  test("are summed, with omitted figures as zero", () => {
    const totals = sumFigures([{ muac: { severe: 1 } }, { muac: { severe: 2, normal: 5 } }]);

    expect(["muac.severe", "muac.normal", "visits.due"].map((path) => getFigure(totals, path))).toEqual([3, 5, 0]);
  });

  test("average the scores of inspections, not the averages of centres", () => {
    const totals = sumFigures([
      { monitoring: { scored: 3, scoreSum: 270 } },
      { monitoring: { scored: 1, scoreSum: 50 } },
    ]);

    expect(rates.getAverageScore(totals)).toBe(80);
  });

  test("skip a figure that only a newer server knows", () => {
    expect(isEmptyFigures(sumFigures([{ muac: { unknown: 1 }, unknown: { count: 1 } }]))).toBe(true);
  });
});

test.each([
  "getMeasuringCoverage",
  "getAnaemiaPrevalence",
  "getVisitCompletion",
  "getAverageScore",
  "getAverageAttendance",
])("%s is null for an empty month", (functionName) => {
  expect(rates[functionName](sumFigures([]))).toBeNull();
});
