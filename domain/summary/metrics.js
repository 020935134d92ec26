import {
  countBeneficiaries,
  getAnaemiaPrevalence,
  getAverageAttendance,
  getAverageScore,
  getMeasuringCoverage,
  getPrevalence,
  getVisitCompletion,
} from "./rates";

// A prevalence is usually far below 100%, where a full scale would flatten its trend.
const PREVALENCE_SCALE = 25;

const defineCount = (groups, getValue) => ({ groups, getValue, isPercentage: false, scale: 1 });
const definePercentage = (groups, getValue, scale = 100) => ({ groups, getValue, isPercentage: true, scale });
const definePrevalence = (indicator) =>
  definePercentage([indicator], (figures) => getPrevalence(figures[indicator]), PREVALENCE_SCALE);

/**
 * The main figures, which have a trend. `getValue(figures)` reads only `groups`, and returns a number or null.
 * A chart's axis reaches at least `scale`.
 */
export const METRICS = {
  beneficiaries: defineCount(["beneficiaries"], countBeneficiaries),
  coverage: definePercentage(["growth"], getMeasuringCoverage),
  severeChildren: defineCount(["growth"], ({ growth }) => (growth.measured > 0 ? growth.severe : null)),
  muac: definePrevalence("muac"),
  underweight: definePrevalence("underweight"),
  stunting: definePrevalence("stunting"),
  wasting: definePrevalence("wasting"),
  visits: definePercentage(["visits"], getVisitCompletion),
  score: definePercentage(["monitoring"], getAverageScore),
  births: defineCount(["changes"], ({ changes }) => changes.births),
  registrations: defineCount(["changes"], ({ changes }) => changes.registrations),
  exits: defineCount(["changes"], ({ changes }) => changes.exits),
  anaemia: definePercentage(["anaemia"], getAnaemiaPrevalence),
  doses: defineCount(["vaccines"], ({ vaccines }) => vaccines.doses),
  ration: defineCount(["ration"], ({ ration }) => ration.people),
  hotMeals: defineCount(["meals"], ({ meals }) => meals.hotMeal),
  daysOpen: defineCount(["days"], ({ days }) => days.open),
  attendance: defineCount(["attendance", "days"], getAverageAttendance),
};
