import { toIndiaDate, toNoonTimestamp } from "../../domain/calendar";
import { getNewbornStrip, getVisitState, listDueVisits, listScheduledVisits } from "../../domain/visits";
import { buildChild, buildLactatingWoman, buildPregnantWoman, buildVisit, TODAY } from "../support/factories";

const buildVisitOn = (date, { id }, fields) =>
  buildVisit({ beneficiaryId: id, date: toNoonTimestamp(date), ...fields });
const buildBaby = (mother, fields) => buildChild({ motherId: mother.id, dob: mother.deliveryDate, ...fields });
const buildExitFields = (exitDate) => ({ status: "exited", exitReason: "movedAway", exitDate });

describe("monthly and follow-up visits", () => {
  const woman = buildPregnantWoman({ registrationDate: "2026-05-15" });

  test.each([
    ["2026-06-14T18:29:59.000Z", "upcoming", 0],
    ["2026-06-14T18:30:00.000Z", "today", 0],
    ["2026-06-15T18:29:59.000Z", "today", 0],
    ["2026-06-15T18:30:00.000Z", "overdue", 1],
  ])("at %s a visit due on India's 15 June is %s", (now, state, daysLate) => {
    expect(listDueVisits([woman], [], toIndiaDate(now))).toMatchObject([{ dueDate: "2026-06-15", state, daysLate }]);
  });

  test("schedules 28 February after a visit on 31 January", () => {
    const registered = { ...woman, registrationDate: "2026-01-20" };

    const rows = listDueVisits([registered], [buildVisitOn("2026-01-31", woman)], "2026-02-01");

    expect(rows).toMatchObject([{ dueDate: "2026-02-28", purpose: "pregnancy" }]);
  });

  test("completes the open visit with an early one and opens the next", () => {
    const visit = buildVisitOn("2026-06-01", woman, { nextDueDate: "2026-06-08" });

    expect(listScheduledVisits([woman], [visit])).toMatchObject([
      { dueDate: "2026-06-08", completedDate: null },
      { dueDate: "2026-06-15", completedDate: "2026-06-01", visitId: visit.id },
    ]);
  });

  test("moves the due visit, and adds none, when a completed visit is edited", () => {
    const visit = buildVisitOn("2026-06-10", woman, { nextDueDate: "2026-07-10" });

    const rows = listDueVisits([woman], [{ ...visit, findings: "Tired", nextDueDate: "2026-06-20" }], TODAY);

    expect(rows).toMatchObject([{ dueDate: "2026-06-20" }]);
  });

  test("does not let a second visit on the same day complete the next one", () => {
    const visits = [buildVisitOn("2026-06-10", woman), buildVisitOn("2026-06-10", woman)];

    expect(listScheduledVisits([woman], visits).map((visit) => visit.completedDate)).toEqual(["2026-06-10", null]);
  });

  test.each([{ isEnteredInError: true }, { deleted: true }])("ignores a visit with %j", (fields) => {
    expect(listDueVisits([woman], [buildVisitOn("2026-06-10", woman, fields)], TODAY)).toMatchObject([
      { state: "today" },
    ]);
  });

  test("schedules a child only from a next due date", () => {
    const [child, otherChild] = [buildChild(), buildChild()];
    const visits = [
      buildVisitOn("2026-06-05", child, { nextDueDate: "2026-06-12" }),
      buildVisitOn("2026-06-05", otherChild),
    ];

    expect(listDueVisits([child, otherChild], visits, TODAY)).toMatchObject([{ beneficiaryId: child.id, daysLate: 3 }]);
  });

  test("cancels the open pregnancy visit at delivery, even with a postnatal visit", () => {
    const mother = { ...woman, type: "lactating", deliveryDate: "2026-06-10" };

    const scheduled = listScheduledVisits([mother], [buildVisitOn("2026-06-10", mother)]);

    expect(scheduled.filter(({ purpose }) => purpose === "pregnancy")).toMatchObject([
      { completedDate: null, cancelledDate: "2026-06-10" },
    ]);
  });

  test.each([{ type: "lactating", deliveryDate: "2026-07-05" }, buildExitFields("2026-07-05")])(
    "keeps a visit overdue at the end of June after %j",
    (change) => {
      const [visit] = listScheduledVisits([{ ...woman, ...change }], []);

      expect(getVisitState(visit, "2026-06-30")).toBe("overdue");
    },
  );

  test.each([buildExitFields("2026-06-10"), { status: "deceased", exitDate: "2026-06-10" }, { deleted: true }])(
    "has nothing due after %j",
    (change) => {
      expect(listDueVisits([{ ...woman, ...change }], [], TODAY)).toEqual([]);
    },
  );
});

describe("newborn visits", () => {
  const mother = buildLactatingWoman({ deliveryDate: "2026-06-01", registrationDate: "2026-06-01" });
  const listStates = (beneficiaries, visits) =>
    getNewbornStrip(mother.id, { beneficiaries, visits, today: TODAY }).map(({ state }) => state);

  test("fall 3, 7, 14, 21 and 28 days after delivery", () => {
    const dueDates = listScheduledVisits([mother], []).map(({ dueDate }) => dueDate);

    expect(dueDates).toEqual(["2026-06-04", "2026-06-08", "2026-06-15", "2026-06-22", "2026-06-29"]);
  });

  test.each([
    ["2026-06-01", 3],
    ["2026-06-06", 3],
    ["2026-06-07", 7],
    ["2026-06-28", 28],
    ["2026-07-13", 28],
    ["2026-07-14", undefined],
  ])("a visit on %s completes day %s", (date, expectedDay) => {
    const scheduled = listScheduledVisits([mother], [buildVisitOn(date, mother)]);

    expect(scheduled.find(({ completedDate }) => completedDate)?.newbornDay).toBe(expectedDay);
  });

  test.each([
    ["2026-07-13", 1],
    ["2026-07-14", 0],
  ])("on %s have %i rows in the due list", (today, expectedCount) => {
    expect(listDueVisits([mother], [], today)).toHaveLength(expectedCount);
  });

  test("are shared: a visit to the baby counts for the mother", () => {
    const baby = buildBaby(mother);

    const states = listStates([mother, baby], [buildVisitOn("2026-06-04", baby)]);

    expect(states).toEqual(["done", "missed", "today", "upcoming", "upcoming"]);
  });

  test("are not owed before registration", () => {
    const states = listStates([{ ...mother, registrationDate: "2026-06-09" }], []);

    expect(states).toEqual(["notOwed", "notOwed", "today", "upcoming", "upcoming"]);
  });

  test("give twins and their mother one row", () => {
    const twins = [buildBaby(mother), buildBaby(mother)];

    const rows = listDueVisits([...twins, mother], [], TODAY);

    expect(rows).toMatchObject([{ beneficiary: mother, members: [mother, ...twins], newbornDay: 14 }]);
  });

  test("share their row with a baby's follow-up", () => {
    const baby = buildBaby(mother);

    const rows = listDueVisits(
      [mother, baby],
      [buildVisitOn("2026-06-08", baby, { nextDueDate: "2026-06-12" })],
      TODAY,
    );

    expect(rows).toMatchObject([{ beneficiary: baby, purpose: "followUp", members: [mother, baby] }]);
  });

  test("are not completed by a visit to an older sibling", () => {
    const sibling = buildChild({ motherId: mother.id });

    expect(listStates([mother, sibling], [buildVisitOn(TODAY, sibling)])[2]).toBe("today");
  });

  test("continue for the baby after the mother's death", () => {
    const baby = buildBaby(mother);

    const rows = listDueVisits([{ ...mother, status: "deceased", exitDate: "2026-06-02" }, baby], [], TODAY);

    expect(rows).toMatchObject([{ beneficiaryId: baby.id, members: [baby] }]);
  });

  test("end with the baby's death", () => {
    const baby = buildBaby(mother, { status: "deceased", exitDate: "2026-06-10" });

    expect(listDueVisits([mother, baby], [], TODAY)).toEqual([]);
  });

  test.each(["stillbirth", "pregnancyLoss"])("are not scheduled after a %s", (pregnancyOutcome) => {
    expect(listDueVisits([{ ...mother, pregnancyOutcome }], [], TODAY)).toEqual([]);
  });
});
