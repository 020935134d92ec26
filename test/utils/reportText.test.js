import { formatMetricValue, formatPercentage, formatStatistic } from "../../utils/reportText";

test.each([
  [null, "–"],
  [75.4, "75%"],
  [0.34, "0.3%"],
  [0.02, "<0.1%"],
  [99.98, ">99.9%"],
  [0, "0%"],
  [99.7, "99.7%"],
  [100, "100%"],
])("formats the percentage %p as %s", (percentage, expectedText) => {
  expect(formatPercentage(percentage)).toBe(expectedText);
});

test("groups the digits of an amount and keeps one decimal", () => {
  expect(formatStatistic(123456.78)).toBe("1,23,456.8");
});

test("shortens a count of a lakh or more for a chart", () => {
  expect(formatMetricValue("beneficiaries", 126_400)).toBe("1.3 L");
});
