import { screen } from "@testing-library/react-native";

import { setClockToToday } from "../../support/clock";
import { buildChild, buildDailyRegister, buildGrowthEntry } from "../../support/factories";
import { renderCentre } from "../../support/renderCentre";

setClockToToday();

const toddler = buildChild();
const preschooler = buildChild({ name: "Ravi", dob: "2022-01-10" });
const beneficiaries = [toddler, preschooler];

test("shows what is left of each job", async () => {
  await renderCentre({ beneficiaries, entries: [buildGrowthEntry({ beneficiaryId: toddler.id })] });

  expect(await screen.findByRole("button", { name: "Attendance: Not marked" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Weighing: 1 left" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Ration: 1 left" })).toBeOnTheScreen();
});

test("counts the month's missing days without Sundays", async () => {
  await renderCentre({ beneficiaries, dailyRegisters: [buildDailyRegister({ date: "2026-06-11" })] });

  expect(await screen.findByText("2 days have no register")).toBeOnTheScreen();
});

test("is hidden while the centre has no beneficiaries", async () => {
  await renderCentre();

  await screen.findByText("Rampur 1");
  expect(screen.queryByText("Today")).toBeNull();
});

test("is hidden from a supervisor", async () => {
  await renderCentre({ beneficiaries, profile: { role: "supervisor" } });

  await screen.findAllByText("Rampur 1");
  expect(screen.queryByRole("button", { name: /^Attendance/ })).toBeNull();
});
