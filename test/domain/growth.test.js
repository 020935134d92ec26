import {
  applyGrowthResults,
  assessGrowthEntry,
  calculateZScores,
  classifyZScore,
  getNutritionStatus,
  listImplausibleScores,
} from "../../domain/growth";
import cases from "../cases/nutritionStatus.json";
import { buildChild, buildGrowthEntry } from "../support/factories";

// Measurements that score 0 are medians of the WHO Child Growth Standards for girls.
const calculateGirlZScores = (measurements) => calculateZScores({ sex: "female", ...measurements });
const NO_SCORES = { weightForAge: null, heightForAge: null, weightForHeight: null };

test.each(cases)("$title", ({ dob, date, muacCm, expectedStatus }) => {
  expect(getNutritionStatus({ dob, date, muacCm })).toBe(expectedStatus);
});

test.each([
  [730, "lying", 86.4],
  [730, "standing", 85.7],
  [731, "standing", 85.73],
  [731, "lying", 86.43],
  [0, "standing", 49.15],
  [1826, null, 109.42],
])("on day %s, measured %s, %s cm is the median", (ageDays, measurementPosition, heightCm) => {
  expect(calculateGirlZScores({ ageDays, measurementPosition, heightCm }).heightForAge).toBe(0);
});

test.each([
  [730, 10.089],
  [731, 10.233],
])("on day %s, the median weight at 80 cm is %s kg", (ageDays, weightKg) => {
  expect(calculateGirlZScores({ ageDays, heightCm: 80, weightKg }).weightForHeight).toBe(0);
});

test.each([-1, 1827])("gives no score on day %s", (ageDays) => {
  expect(calculateGirlZScores({ ageDays, weightKg: 18, heightCm: 109 })).toEqual(NO_SCORES);
});

// On day 730, SD(-3) = 8.0636, SD(-2) = 9.0333, SD(2) = 14.8405 and SD(3) = 17.0079 kg.
test.each([
  [7.093, -4],
  [19.175, 4],
])("extends the scale linearly beyond 3: %s kg scores %s", (weightKg, expected) => {
  expect(calculateGirlZScores({ ageDays: 730, weightKg }).weightForAge).toBe(expected);
});

test("scores the last row of the length table after the position adjustment", () => {
  const measurements = { ageDays: 730, heightCm: 109.3, measurementPosition: "standing", weightKg: 18.332 };

  expect(calculateGirlZScores(measurements).weightForHeight).toBe(0);
});

test("gives no weight for height outside its table", () => {
  expect(calculateGirlZScores({ ageDays: 0, heightCm: 44.9, weightKg: 2.2 }).weightForHeight).toBeNull();
});

test("counts oedema as severe wasting without weight-based scores", () => {
  const entry = buildGrowthEntry({ data: { weightKg: 11.5, heightCm: 86.4, hasOedema: true } });

  expect(assessGrowthEntry(entry, buildChild())).toMatchObject({
    wasting: "severe",
    zScores: { weightForAge: null, heightForAge: 0, weightForHeight: null },
  });
});

test.each([
  [-3.01, "severe"],
  [-3, "moderate"],
  [-2.01, "moderate"],
  [-2, "normal"],
  [null, null],
])("classifies the score %s as %s", (zScore, expected) => {
  expect(classifyZScore(zScore)).toBe(expected);
});

test("lists only scores beyond the plausible limits", () => {
  const zScores = { weightForAge: 5.01, heightForAge: -6, weightForHeight: -5.01 };

  expect(listImplausibleScores(zScores)).toEqual(["weightForAge", "weightForHeight"]);
});

test("follows a corrected date of birth instead of the stored results", () => {
  const entry = applyGrowthResults(buildGrowthEntry({ data: { weightKg: 11.47 } }), buildChild());

  const assessment = assessGrowthEntry(entry, buildChild({ dob: "2021-06-15" }));

  expect(entry.data.zScores.weightForAge).toBe(0);
  expect(assessment.underweight).toBe("severe");
});
