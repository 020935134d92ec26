import {
  getCounsellingStage,
  listCounsellingTopics,
  suggestNextDueDate,
  suggestVisitPurpose,
} from "../../domain/visitSuggestions";
import { buildChild, buildLactatingWoman, buildPregnantWoman, TODAY } from "../support/factories";

test.each([
  ["pregnancy", buildPregnantWoman()],
  ["underSixMonths", buildLactatingWoman()],
  ["underSixMonths", buildChild({ dob: "2025-12-16" })],
  ["fromSixMonths", buildChild({ dob: "2025-12-15" })],
])("finds the counselling stage %s", (expected, beneficiary) => {
  expect(getCounsellingStage(beneficiary, TODAY)).toBe(expected);
});

test("offers no topic about a baby after a stillbirth", () => {
  const woman = buildLactatingWoman({ pregnancyOutcome: "stillbirth" });

  expect(listCounsellingTopics(woman, TODAY)).toEqual(["mothersDiet", "familyPlanning"]);
});

test.each([
  ["a month in pregnancy", buildPregnantWoman(), false, "2026-07-15"],
  ["a week for a flagged person", buildPregnantWoman(), true, "2026-06-22"],
  ["no date for a healthy child", buildChild(), false, null],
])("suggests %s", (_title, beneficiary, isFlagged, expected) => {
  expect(suggestNextDueDate(beneficiary, { date: TODAY, isFlagged })).toBe(expected);
});

test.each([
  ["newborn", { purpose: "newborn" }],
  ["postnatal", undefined],
])("suggests the purpose %s for the due visit %j", (expected, dueVisit) => {
  expect(suggestVisitPurpose(buildLactatingWoman(), { date: TODAY, dueVisit })).toBe(expected);
});
