import {
  addMonths,
  countCompletedMonths,
  getMonthEnd,
  isValidDate,
  listMonths,
  toIndiaDate,
} from "../../domain/calendar";

test("starts India's day at 18:30 UTC", () => {
  expect(["2027-01-09T18:29:59.999Z", "2027-01-09T18:30:00.000Z"].map(toIndiaDate)).toEqual([
    "2027-01-09",
    "2027-01-10",
  ]);
});

test("clamps an added month to the last day of a shorter month", () => {
  expect(addMonths("2027-01-31", 1)).toBe("2027-02-28");
});

test.each([
  ["2026-01-15", "2026-02-14", 0],
  ["2026-01-15", "2026-02-15", 1],
  ["2026-08-31", "2027-02-28", 6],
  ["2024-02-29", "2025-02-28", 12],
])("counts the completed months from %s to %s as %i", (startDate, endDate, expected) => {
  expect(countCompletedMonths(startDate, endDate)).toBe(expected);
});

test("ends February of a leap year on the 29th", () => {
  expect(getMonthEnd("2028-02")).toBe("2028-02-29");
});

test("lists months across a year boundary, oldest first", () => {
  expect(listMonths("2027-01", 3)).toEqual(["2026-11", "2026-12", "2027-01"]);
});

test("rejects a day that the month does not have", () => {
  expect(isValidDate("2027-02-30")).toBe(false);
});
