import { buildAttendance, listAttendanceMonths } from "../../domain/attendance";
import { buildChild, buildDailyRegister, buildEducationEntry, buildNutritionEntry } from "../support/factories";

const child = buildChild({ dob: "2022-01-10", registrationDate: "2026-05-01" });
const buildPresentDay = (date, fields) => buildDailyRegister({ date, presentChildIds: [child.id], ...fields });

function listMonths(records, person = child) {
  const attendance = buildAttendance({ beneficiaries: [person], entries: [], dailyRegisters: [], ...records });
  return listAttendanceMonths(person, attendance);
}

test("groups a child's present and absent days by month", () => {
  const dailyRegisters = [
    buildPresentDay("2026-06-02", { hasSnack: true }),
    buildDailyRegister({ date: "2026-06-03", hasSnack: true }),
    buildPresentDay("2026-05-29"),
  ];

  expect(listMonths({ dailyRegisters })).toEqual([
    { month: "2026-05", lastDate: "2026-05-29", presentDates: ["2026-05-29"], absentDates: [], fedDayCount: 0 },
    {
      month: "2026-06",
      lastDate: "2026-06-03",
      presentDates: ["2026-06-02"],
      absentDates: ["2026-06-03"],
      fedDayCount: 1,
    },
  ]);
});

test("counts a day with a register and an attendance entry once", () => {
  const entries = [buildEducationEntry({ beneficiaryId: child.id, date: "2026-06-02" })];

  expect(listMonths({ entries, dailyRegisters: [buildPresentDay("2026-06-02")] })[0].presentDates).toEqual([
    "2026-06-02",
  ]);
});

test("counts a day with a register and a meal entry once", () => {
  const data = { type: "meal", meals: ["snack", "hotMeal"] };
  const entries = [buildNutritionEntry({ beneficiaryId: child.id, date: "2026-06-02", data })];
  const dailyRegisters = [buildPresentDay("2026-06-02", { hasHotMeal: true })];

  expect(listMonths({ entries, dailyRegisters })[0].fedDayCount).toBe(1);
});

test("counts an attendance entry on a day without a register", () => {
  const entries = [buildEducationEntry({ beneficiaryId: child.id, date: "2026-06-02" })];

  expect(listMonths({ entries })[0].presentDates).toEqual(["2026-06-02"]);
});

test("ignores an entry marked as entered in error", () => {
  const entries = [buildEducationEntry({ beneficiaryId: child.id, isEnteredInError: true })];

  expect(listMonths({ entries })).toEqual([]);
});

test("counts no absence on a closed day", () => {
  expect(listMonths({ dailyRegisters: [buildDailyRegister({ isOpen: false })] })).toEqual([]);
});

test("counts no absence before registration", () => {
  expect(listMonths({ dailyRegisters: [buildDailyRegister({ date: "2026-04-30" })] })).toEqual([]);
});

test("counts no absence before the third birthday", () => {
  const dailyRegisters = ["2026-06-09", "2026-06-10"].map((date) => buildDailyRegister({ date }));

  expect(listMonths({ dailyRegisters }, buildChild({ dob: "2023-06-10" }))[0].absentDates).toEqual(["2026-06-10"]);
});
