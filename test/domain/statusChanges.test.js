import { applyStatusChanges, getTypeOn, isActive, isEnrolledOn } from "../../domain/statusChanges";
import cases from "../cases/statusChanges.json";
import { buildChild, buildLactatingWoman, TODAY } from "../support/factories";

test.each(cases)("$title", ({ beneficiary, today, expected }) => {
  expect(applyStatusChanges(beneficiary, today)).toMatchObject(expected);
});

test("returns the same object when nothing changes", () => {
  const child = buildChild();

  expect(applyStatusChanges(child, TODAY)).toBe(child);
});

test("treats a child of six as inactive before the exit is stored", () => {
  expect(isActive(buildChild({ dob: "2020-06-15" }), TODAY)).toBe(false);
});

test.each([
  ["2026-05-31", false],
  ["2026-06-01", true],
  ["2026-06-09", true],
  ["2026-06-10", false],
])("on %s, enrolment from 1 June to an exit on 10 June is %s", (date, expected) => {
  const child = buildChild({ status: "exited", exitReason: "movedAway", exitDate: "2026-06-10" });

  expect(isEnrolledOn(child, date)).toBe(expected);
});

test.each([
  ["2026-05-31", "pregnant"],
  ["2026-06-01", "lactating"],
])("on %s, a woman who delivered on 1 June is %s", (date, expected) => {
  expect(getTypeOn(buildLactatingWoman(), date)).toBe(expected);
});
