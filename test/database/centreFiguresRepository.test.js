import { getCentreFigures } from "../../database/centreFiguresRepository";
import { buildChild, buildMonitoringRecord, CENTRE_ID, createTestId, TODAY } from "../support/factories";
import { openCentreDatabase } from "./openCentreDatabase";

const buildSummary = (month, beneficiaries, fields) => ({
  id: createTestId(),
  centreId: CENTRE_ID,
  month,
  figures: { beneficiaries },
  ...fields,
});

async function loadFigures(records, { isHeld }) {
  const database = await openCentreDatabase(records, isHeld ? [CENTRE_ID] : []);
  return (await getCentreFigures(database, { today: TODAY })).get(CENTRE_ID);
}

test("a centre that is not on the phone has the figures of its latest summary", async () => {
  const centreSummaries = [
    buildSummary("2026-06", { child: 41, pregnant: 3 }, { latestScore: 82.5, latestInspectionDate: "2026-05-20" }),
    buildSummary("2026-05", { child: 12 }, { latestScore: 10 }),
  ];

  expect(await loadFigures({ centreSummaries }, { isHeld: false })).toEqual({
    countsByType: { child: 41, pregnant: 3, lactating: 0 },
    latestScore: 82.5,
    latestInspectionDate: "2026-05-20",
  });
});

test("a centre with neither records nor a summary has no figures", async () => {
  expect(await loadFigures({}, { isHeld: false })).toBeUndefined();
});

test("a held centre is counted from its records, not its summary", async () => {
  const records = { beneficiaries: [buildChild()], centreSummaries: [buildSummary("2026-06", { child: 41 })] };

  expect((await loadFigures(records, { isHeld: true })).countsByType.child).toBe(1);
});

test("the latest score skips deleted and unscored inspections", async () => {
  const monitoringRecords = [
    buildMonitoringRecord({ date: "2026-05-01T20:00:00.000Z", score: 75 }),
    buildMonitoringRecord({ date: "2026-04-01T06:00:00.000Z", score: 67 }),
    buildMonitoringRecord({ date: "2026-06-01T06:00:00.000Z", score: null }),
    buildMonitoringRecord({ date: "2026-06-02T06:00:00.000Z", score: 5, deleted: true }),
  ];

  expect(await loadFigures({ monitoringRecords }, { isHeld: true })).toMatchObject({
    latestScore: 75,
    previousScore: 67,
    latestInspectionDate: "2026-05-02",
  });
});

test("the previous score is that of the same template", async () => {
  const monitoringRecords = [
    buildMonitoringRecord({ date: "2026-04-01T06:00:00.000Z", score: 67 }),
    buildMonitoringRecord({ date: "2026-05-01T06:00:00.000Z", score: 20, templateId: createTestId() }),
    buildMonitoringRecord({ date: "2026-06-01T06:00:00.000Z", score: 75 }),
  ];

  expect((await loadFigures({ monitoringRecords }, { isHeld: true })).previousScore).toBe(67);
});

test("a centre whose only inspection has no score counts as inspected", async () => {
  const monitoringRecords = [buildMonitoringRecord({ score: null })];

  expect((await loadFigures({ monitoringRecords }, { isHeld: true })).latestInspectionDate).toBe(TODAY);
});
