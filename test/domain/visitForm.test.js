import { buildVisitFields } from "../../domain/visitForm";
import { listVisitPurposes, selectUrgentVisits } from "../../domain/visitSuggestions";
import { buildChild, buildLactatingWoman, buildPregnantWoman, buildVisit, TODAY } from "../support/factories";

const position = { lat: 27.1, lng: 81.2, accuracy: 10 };
// 00:30 on 15 June in India.
const currentTimestamp = "2026-06-14T19:00:00.000Z";
const buildFields = (date, storedVisit) =>
  buildVisitFields({ date, findings: "" }, { storedVisit, position, currentTimestamp });

test("a visit on India's current day gets the current time and position", () => {
  expect(buildFields("2026-06-15", null)).toMatchObject({ date: currentTimestamp, lat: 27.1, lng: 81.2 });
});

test("a correction does not add the phone's position", () => {
  expect(buildFields("2026-06-15", buildVisit())).toMatchObject({ lat: null, lng: null });
});

test("a correction to another day removes the GPS stamp", () => {
  expect(buildFields("2026-06-12", buildVisit({ lat: 26, lng: 80 }))).toMatchObject({ lat: null, lng: null });
});

test.each([
  ["a pregnant woman", buildPregnantWoman(), ["pregnancy", "followUp", "other"]],
  ["a mother of a newborn", buildLactatingWoman(), ["newborn", "postnatal", "followUp", "other"]],
  ["a stillbirth", buildLactatingWoman({ pregnancyOutcome: "stillbirth" }), ["postnatal", "followUp", "other"]],
  ["a two-year-old", buildChild(), ["growth", "followUp", "other"]],
])("lists the purposes for %s", (_, beneficiary, expected) => {
  expect(listVisitPurposes(beneficiary, TODAY)).toEqual(expected);
});

test("a newborn visit due today is more urgent than an overdue follow-up", () => {
  const followUp = { purpose: "followUp", state: "overdue", dueDate: "2026-06-01" };
  const newborn = { purpose: "newborn", state: "today", dueDate: TODAY };

  expect(selectUrgentVisits([followUp, newborn])).toEqual([newborn, followUp]);
});
