import { getRegisterValues, listRegisterChildren, toRegisterFields } from "../../domain/dailyRegister";
import { getDayStatus, listMonthWeeks } from "../../domain/registerCalendar";
import { listExpectedPeople } from "../../domain/roster";
import { buildChild, buildDailyRegister, TODAY } from "../support/factories";

const buildPreschooler = (fields) => buildChild({ dob: "2022-01-10", ...fields });

describe("roster", () => {
  test.each([
    ["the day before the third birthday", { dob: "2023-06-16" }, 0],
    ["the third birthday", { dob: "2023-06-15" }, 1],
    ["the day before the sixth birthday", { dob: "2020-06-16" }, 1],
    ["the sixth birthday", { dob: "2020-06-15" }, 0],
    ["the day of an exit", { status: "exited", exitReason: "movedAway", exitDate: "2026-06-15" }, 0],
    ["the day before an exit", { status: "exited", exitReason: "movedAway", exitDate: "2026-06-16" }, 1],
    ["a day before registration", { registrationDate: "2026-06-20" }, 1],
    ["a day before a return", { registrationDate: "2026-06-20", previousRecordId: "earlier" }, 0],
  ])("on %s (%j) has length %i", (description, fields, expectedLength) => {
    expect(listRegisterChildren([buildPreschooler(fields)], TODAY)).toHaveLength(expectedLength);
  });

  test("is ordered by name, ignoring letter case", () => {
    const children = ["Ravi", "asha", "Meera"].map((name) => buildPreschooler({ name }));

    expect(listRegisterChildren(children, TODAY).map(({ name }) => name)).toEqual(["asha", "Meera", "Ravi"]);
  });

  test("keeps a marked child whose corrected age is under three", () => {
    const child = buildChild({ dob: "2025-01-01" });

    expect(listRegisterChildren([child], TODAY, [child.id])).toEqual([child]);
  });

  test("select all leaves out a child who was registered later", () => {
    const children = [buildPreschooler(), buildPreschooler({ registrationDate: "2026-06-12" })];

    expect(listExpectedPeople(children, "2026-06-10")).toEqual([children[0]]);
  });

  test("select all covers everyone on a day before the first registration", () => {
    expect(listExpectedPeople([buildPreschooler(), buildPreschooler()], "2026-05-20")).toHaveLength(2);
  });
});

describe("values", () => {
  test("a new day takes the services, but not the attendance, of the last open day", () => {
    const values = getRegisterValues(null, buildDailyRegister({ hasSnack: true, presentChildIds: ["a"] }));

    expect(values).toMatchObject({ hasSnack: true, hasHotMeal: false, presentChildIds: [] });
  });

  test("a closed day stores no attendance and no services", () => {
    const values = {
      ...getRegisterValues(null, null),
      isOpen: false,
      closureReason: "holiday",
      presentChildIds: ["a"],
    };

    expect(toRegisterFields(values)).toEqual({
      isOpen: false,
      closureReason: "holiday",
      presentChildIds: [],
      hasSnack: false,
      hasHotMeal: false,
      hasPreschoolActivity: false,
    });
  });

  test("an open day stores no closure reason", () => {
    expect(toRegisterFields({ ...getRegisterValues(null, null), closureReason: "holiday" }).closureReason).toBeNull();
  });

  test("the stored ids do not depend on the order of ticking", () => {
    expect(toRegisterFields({ isOpen: true, presentChildIds: ["b", "a"] }).presentChildIds).toEqual(["a", "b"]);
  });
});

describe("calendar", () => {
  const context = { firstRegisterDate: "2026-06-03", today: TODAY };

  test.each([
    ["2026-06-02", "beforeFirst"],
    ["2026-06-06", "missing"],
    ["2026-06-07", "sunday"],
    ["2026-06-15", "pending"],
    ["2026-06-16", "future"],
  ])("%s without a register is %s", (date, expectedStatus) => {
    expect(getDayStatus({ ...context, date })).toBe(expectedStatus);
  });

  test("a Sunday with an open register is open", () => {
    expect(getDayStatus({ ...context, date: "2026-06-07", register: buildDailyRegister() })).toBe("open");
  });

  test("no day is missing in a centre without registers", () => {
    expect(getDayStatus({ date: "2026-06-06", firstRegisterDate: null, today: TODAY })).toBe("beforeFirst");
  });

  test("weeks start on Sunday and are padded with null", () => {
    const weeks = listMonthWeeks("2026-06");

    expect(weeks[0].slice(0, 2)).toEqual([null, "2026-06-01"]);
    expect(weeks[4]).toEqual(["2026-06-28", "2026-06-29", "2026-06-30", null, null, null, null]);
  });
});
