import { assessRisk, listFlaggedBeneficiaries } from "../../domain/risk";
import {
  buildChild,
  buildGrowthEntry,
  buildPregnancyCheckEntry,
  buildPregnantWoman,
  TODAY,
} from "../support/factories";

const child = buildChild();
const buildMeasurement = (date, data, fields) => buildGrowthEntry({ beneficiaryId: child.id, date, data, ...fields });
const buildCheck = (date, data) => buildPregnancyCheckEntry({ date, data });
const listReasons = (beneficiary, entries, today = TODAY) =>
  assessRisk(beneficiary, entries, today).flags.map(({ reason }) => reason);
const severeMuac = buildMeasurement("2026-06-01", { muacCm: 11 });

test("flags a 24-month child with a MUAC of 11.0", () => {
  expect(
    listFlaggedBeneficiaries([child, buildChild()], [buildMeasurement(TODAY, { muacCm: 11 })], TODAY),
  ).toMatchObject([{ beneficiary: child, flags: [{ reason: "muac", values: { muacCm: 11 }, date: TODAY }] }]);
});

test.each([
  [{ weightKg: 7, heightCm: 84 }, ["wasting", "underweight"]],
  [{ weightKg: 11, heightCm: 84, hasOedema: true }, ["oedema"]],
  [{ heightCm: 74 }, []],
])("flags %j for %j", (data, expected) => {
  expect(listReasons(child, [buildMeasurement(TODAY, data)])).toEqual(expected);
});

test("keeps a flag when a later entry measures another indicator", () => {
  expect(listReasons(child, [severeMuac, buildMeasurement(TODAY, { weightKg: 11 })])).toEqual(["muac"]);
});

test("ends a flag with a later measurement that is not severe", () => {
  expect(listReasons(child, [buildMeasurement(TODAY, { muacCm: 11.5 }), severeMuac])).toEqual([]);
});

test("ends a flag when the child leaves the age range", () => {
  expect(listReasons({ ...child, dob: "2021-06-15" }, [severeMuac])).toEqual([]);
});

test("does not flag a child who has left", () => {
  expect(listReasons({ ...child, status: "transferred" }, [severeMuac])).toEqual([]);
});

test("ignores an entry made in error", () => {
  expect(listReasons(child, [{ ...severeMuac, isEnteredInError: true }])).toEqual([]);
});

test.each([
  [{ muacCm: 11 }, "severe"],
  [{ muacCm: 12, weightKg: 11 }, "moderate"],
  [{ muacCm: 14 }, "normal"],
])("gives %j the overall status %s", (data, expected) => {
  expect(assessRisk(child, [buildMeasurement(TODAY, data)], TODAY).status).toBe(expected);
});

test("gives no status to a child whose age no indicator covers", () => {
  expect(assessRisk({ ...child, dob: "2021-01-01" }, [severeMuac], TODAY).status).toBeNull();
});

describe("a woman", () => {
  const dangerousCheck = buildCheck("2026-05-01", { haemoglobin: 6.9, systolic: 140, diastolic: 80 });

  test("stays flagged only for the reading that was not repeated", () => {
    const entries = [dangerousCheck, buildCheck(TODAY, { haemoglobin: 7 })];

    expect(listReasons(buildPregnantWoman(), entries)).toEqual(["bloodPressure"]);
  });

  test.each([
    ["2026-06-15", ["anaemia", "bloodPressure"]],
    ["2026-06-16", []],
  ])("who delivered on 4 May is flagged on %s for %j", (today, expected) => {
    expect(listReasons(buildPregnantWoman({ deliveryDate: "2026-05-04" }), [dangerousCheck], today)).toEqual(expected);
  });
});
