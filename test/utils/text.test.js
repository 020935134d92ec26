import { setLanguage } from "../../i18n";
import { joinDateParts } from "../../utils/dateParts";
import { formatBriefDate, formatDateWithYear, formatTimestamp } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { formatExpectedFailure, formatFieldError } from "../../utils/errorText";
import { formatCount, preventPartWrapping } from "../../utils/text";

beforeEach(() => setLanguage("en"));

test("writes a Hindi date with the digits 0-9", () => {
  setLanguage("hi");

  expect(formatDateWithYear("2027-01-04")).toBe("4 जनवरी 2027");
});

test("spells a Hindi month in a date as in a month heading", () => {
  setLanguage("hi");

  expect(formatDateWithYear("2026-12-10")).toBe("10 दिसंबर 2026");
});

test("adds the year to a short date of another year", () => {
  expect(formatBriefDate("2026-12-31", "2027-01-10")).toBe("31 December 2026");
});

test("shows a timestamp in India's time zone", () => {
  expect(formatTimestamp("2027-01-08T19:00:00.000Z", "2027-01-10")).toBe("9 January, 12:30\u00A0am");
});

test("joins date parts typed with Devanagari digits and without leading zeros", () => {
  expect(joinDateParts({ day: "४", month: "१", year: "२०२७" })).toBe("2027-01-04");
});

test("groups digits in lakhs", () => {
  expect(formatCount(1234567)).toBe("12,34,567");
});

test("shows a free-text visit purpose as it is", () => {
  expect(formatEnum("visitPurpose", "Ration card check")).toBe("Ration card check");
});

test("names the range in a range error", () => {
  expect(formatFieldError("data.quantity", { code: "outOfRange", min: 0.1, max: 50 })).toMatch(/0\.1 to 50/);
});

test("explains a full disk", () => {
  expect(formatExpectedFailure(new Error("Error code 13: database or disk is full"))).toMatch(/storage is full/);
});

test("replaces the spaces of short parts only with no-break spaces", () => {
  expect(preventPartWrapping("Nutrition rehabilitation centre · Rampur 2")).toBe(
    "Nutrition rehabilitation centre · Rampur\u00A02",
  );
});
