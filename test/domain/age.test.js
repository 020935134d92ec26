import { estimateDob, getAge } from "../../domain/age";

test.each(["2026-06-15", "2028-02-29", "2026-03-31"])("reads a typed age of 3 years back as 3 on %s", (today) => {
  expect(getAge(estimateDob({ years: 3, months: null }, today), today)).toMatchObject({ years: 3, months: 0 });
});

test("reads a typed age of 6 months back on 31 August", () => {
  expect(getAge(estimateDob({ months: 6 }, "2026-08-31"), "2026-08-31")).toMatchObject({ years: 0, months: 6 });
});

test.each([2.5, -1, NaN])("estimates no date of birth from %s years", (years) => {
  expect(estimateDob({ years }, "2026-06-15")).toBeNull();
});

test("makes a child born on 29 February one year old on 28 February", () => {
  expect(getAge("2024-02-29", "2025-02-28")).toEqual({ years: 1, months: 0, totalMonths: 12, totalDays: 365 });
});
