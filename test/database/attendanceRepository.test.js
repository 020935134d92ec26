import { listChildAttendance } from "../../database/attendanceRepository";
import { buildChild, buildDailyRegister, buildEducationEntry } from "../support/factories";
import { openCentreDatabase } from "./openCentreDatabase";

const [child, otherChild] = [buildChild({ dob: "2022-01-10" }), buildChild({ dob: "2022-01-10" })];
const beneficiaries = [child, otherChild];

test("reads a child's presence and meals from the open registers", async () => {
  const dailyRegisters = [
    buildDailyRegister({ date: "2026-06-02", presentChildIds: [otherChild.id, child.id], hasHotMeal: true }),
    buildDailyRegister({ date: "2026-06-03", presentChildIds: [child.id] }),
    buildDailyRegister({ date: "2026-06-04", presentChildIds: [otherChild.id], hasSnack: true }),
    buildDailyRegister({ date: "2026-06-05", isOpen: false }),
  ];
  const database = await openCentreDatabase({ beneficiaries, dailyRegisters });

  expect(await listChildAttendance(database, child)).toMatchObject([
    { presentDates: ["2026-06-02", "2026-06-03"], absentDates: ["2026-06-04"], fedDayCount: 1 },
  ]);
});

test("counts a child as absent on a day that only another child's entry shows as open", async () => {
  const entries = [buildEducationEntry({ beneficiaryId: otherChild.id, date: "2026-06-02" })];
  const database = await openCentreDatabase({ beneficiaries, entries });

  expect(await listChildAttendance(database, child)).toMatchObject([{ absentDates: ["2026-06-02"] }]);
});

test("reads the entries through the partial index", async () => {
  const database = await openCentreDatabase({ beneficiaries });
  const query = jest.spyOn(database, "query");

  await listChildAttendance(database, child);

  const [sql, params] = query.mock.calls[0];
  const planSteps = (await database.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail);
  expect(planSteps).toContainEqual(expect.stringContaining("attendance_entries_by_centre"));
});
