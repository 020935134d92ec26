import {
  classifyAnaemia,
  classifyBloodPressure,
  getExpectedDeliveryDate,
  getPregnancyWeek,
} from "../../domain/pregnancy";

test("expects delivery 280 days after the LMP date", () => {
  expect(getExpectedDeliveryDate("2026-01-01")).toBe("2026-10-08");
});

test("counts completed weeks", () => {
  expect(getPregnancyWeek("2026-01-01", "2026-01-14")).toBe(1);
});

test.each([
  [6.9, "severe"],
  [7, "moderate"],
  [9.9, "moderate"],
  [10, "mild"],
  [11, "normal"],
  [null, null],
])("classifies a haemoglobin of %s as %s", (haemoglobin, expected) => {
  expect(classifyAnaemia(haemoglobin)).toBe(expected);
});

test.each([
  [139, 89, "normal"],
  [140, 80, "high"],
  [120, 90, "high"],
  [null, null, null],
])("classifies a pressure of %s/%s as %s", (systolic, diastolic, expected) => {
  expect(classifyBloodPressure({ systolic, diastolic })).toBe(expected);
});
