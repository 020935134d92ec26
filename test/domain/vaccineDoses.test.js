import { CHILD_SCHEDULE, PREGNANCY_SCHEDULE } from "../../data/vaccineSchedule";
import { DOSES } from "../../domain/enums";
import { getVaccineCard, listDueVaccines } from "../../domain/vaccineDoses";
import { buildChild, buildImmunizationEntry, buildPregnantWoman, TODAY } from "../support/factories";

const baby = buildChild({ dob: "2026-01-01", registrationDate: "2026-01-01" });
const buildDoseEntry = (doses, date, fields) =>
  buildImmunizationEntry({ date, data: { type: "immunization", doses, ...fields } });
const findDose = (dose, beneficiary, entries, today) =>
  getVaccineCard(beneficiary, entries, today).find((cardDose) => cardDose.dose === dose);

test("schedules every dose once", () => {
  expect([...CHILD_SCHEDULE, ...PREGNANCY_SCHEDULE].map(({ dose }) => dose)).toEqual(DOSES);
});

test.each([
  ["hepB0", "2026-01-02", "due"],
  ["hepB0", "2026-01-03", "noLongerPossible"],
  ["penta1", "2026-02-11", "upcoming"],
  ["penta1", "2026-02-12", "due"],
  ["penta1", "2026-03-11", "due"],
  ["penta1", "2026-03-12", "overdue"],
  ["penta2", "2026-06-15", "upcoming"],
  ["penta1", "2027-01-02", "noLongerPossible"],
  ["penta3", "2027-01-02", "noLongerPossible"],
  ["mr1", "2027-01-01", "due"],
  ["mr1", "2027-01-02", "overdue"],
  ["dptBooster1", "2028-01-01", "due"],
  ["dptBooster1", "2028-01-02", "overdue"],
  ["je1", "2027-06-01", "notRecorded"],
])("for an unvaccinated child born on 1 January 2026, %s on %s is %s", (dose, today, expected) => {
  expect(findDose(dose, baby, [], today).state).toBe(expected);
});

test("keeps the gap after a late dose", () => {
  const dose = findDose("penta2", baby, [buildDoseEntry(["penta1"], "2026-06-01")], TODAY);

  expect(dose).toMatchObject({ state: "upcoming", dueDate: "2026-06-29" });
});

test("continues a series after its first dose's last age", () => {
  expect(findDose("penta2", baby, [buildDoseEntry(["penta1"], "2026-12-20")], "2027-01-20").state).toBe("due");
});

test("shows a dose with an unknown date as given without a date", () => {
  const dose = findDose("bcg", baby, [buildDoseEntry(["bcg"], TODAY, { isDateUnknown: true })], TODAY);

  expect(dose).toMatchObject({ state: "given", givenDate: null });
});

test("counts no gap from a dose with an unknown date", () => {
  const dose = findDose("penta2", baby, [buildDoseEntry(["penta1"], TODAY, { isDateUnknown: true })], TODAY);

  expect(dose.dueDate).toBe("2026-03-12");
});

test("ignores a dose entered in error", () => {
  const entry = { ...buildDoseEntry(["bcg"], "2026-01-02"), isEnteredInError: true };

  expect(findDose("bcg", baby, [entry], TODAY).state).toBe("overdue");
});

test.each([
  [false, "notRecorded"],
  [true, "overdue"],
])("with isVaccineCardCopied %s, a dose due before registration is %s", (isVaccineCardCopied, expected) => {
  const child = { ...baby, registrationDate: TODAY, isVaccineCardCopied };

  expect(findDose("penta1", child, [], TODAY).state).toBe(expected);
});

test("makes a dose due after registration although the previous one is not recorded", () => {
  expect(findDose("penta2", { ...baby, registrationDate: "2026-03-01" }, [], "2026-03-12").state).toBe("due");
});

describe("Td", () => {
  const woman = buildPregnantWoman({ registrationDate: "2026-06-01" });
  const listStates = (beneficiary, entries) =>
    Object.fromEntries(getVaccineCard(beneficiary, entries, TODAY).map(({ dose, state }) => [dose, state]));

  test("is due at registration", () => {
    expect(listStates(woman, [])).toEqual({ td1: "due", td2: "upcoming", tdBooster: "notRecorded" });
  });

  test("has its second dose four weeks after the first", () => {
    expect(findDose("td2", woman, [buildDoseEntry(["td1"], "2026-06-10")], TODAY).dueDate).toBe("2026-07-08");
  });

  test("needs no other dose after a booster", () => {
    expect(listStates(woman, [buildDoseEntry(["tdBooster"], TODAY)])).toEqual({ tdBooster: "given" });
  });

  test("ends at delivery", () => {
    expect(listStates({ ...woman, deliveryDate: TODAY }, []).td1).toBe("noLongerPossible");
  });
});

test("lists active people with due doses, overdue first", () => {
  const woman = buildPregnantWoman();
  const exitedBaby = { ...baby, id: "exited", status: "exited" };

  expect(listDueVaccines([woman, exitedBaby, baby], [], TODAY)).toMatchObject([
    { beneficiary: baby, state: "overdue" },
    { beneficiary: woman, state: "due", doses: [{ dose: "td1" }] },
  ]);
});
