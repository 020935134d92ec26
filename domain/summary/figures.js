import mapValues from "lodash/mapValues";

import { BENEFICIARY_TYPES, DOSES, MEALS, NUTRITION_STATUSES } from "../enums";

/**
 * Numbers by group and name, such as `figures.muac.severe`. The path "muac.severe" identifies one figure.
 * Every figure can be summed over centres. docs/reports.md defines them.
 *
 * @typedef {Record<string, Record<string, number>>} Figures
 */

export const AGE_BANDS = ["underSixMonths", "sixMonthsToThreeYears", "threeToSixYears"];
export const GROWTH_CONDITIONS = ["muac", "underweight", "stunting", "wasting"];
const ANAEMIA_LEVELS = ["normal", "mild", "moderate", "severe"];

export const GROWTH_RESULTS = [...NUTRITION_STATUSES, "notMeasured", "outsideAgeRange"];

export const FIGURE_NAMES_BY_GROUP = {
  beneficiaries: BENEFICIARY_TYPES,
  girls: AGE_BANDS,
  boys: AGE_BANDS,
  changes: ["births", "liveDeliveries", "stillbirths", "registrations", "exits", "deaths"],
  growth: ["measured", "notMeasured", "severe"],
  ...Object.fromEntries(GROWTH_CONDITIONS.map((indicator) => [indicator, GROWTH_RESULTS])),
  anaemia: [...ANAEMIA_LEVELS, "notMeasured"],
  visits: ["due", "done", "notDone", "extra"],
  monitoring: ["inspections", "scored", "scoreSum"],
  vaccines: ["people", "doses"],
  doses: DOSES,
  ration: ["people", "kg", "packet"],
  meals: ["people", ...MEALS],
  days: ["open", "closed", "feeding", "preschool"],
  attendance: ["children", "childDays"],
};

const ZERO_FIGURES = mapValues(FIGURE_NAMES_BY_GROUP, (names) => Object.fromEntries(names.map((name) => [name, 0])));

/** Returns stored `figures`, which omit their zeros, with every figure present. Treat the result as read-only. */
export function fillFigures(figures) {
  const filledFigures = { ...ZERO_FIGURES };
  for (const group in figures) filledFigures[group] = { ...ZERO_FIGURES[group], ...figures[group] };
  return filledFigures;
}

/**
 * Returns the sum of `figuresList` with every figure present. An input may omit its zeros, as stored summaries do.
 * Figures that only a newer server knows are skipped.
 *
 * @param {Figures[]} figuresList
 * @returns {Figures}
 */
export function sumFigures(figuresList) {
  const totals = mapValues(ZERO_FIGURES, (zeros) => ({ ...zeros }));
  for (const figures of figuresList) {
    for (const group in figures) {
      const groupTotals = totals[group] ?? {};
      const values = figures[group];
      for (const name in values) {
        const value = values[name];
        if (value !== 0 && name in groupTotals) groupTotals[name] += value;
      }
    }
  }
  return totals;
}

/** Returns the figure at `path`, such as "muac.severe". */
export function getFigure(figures, path) {
  const [group, name] = path.split(".");
  return figures[group]?.[name] ?? 0;
}

/** Returns whether beneficiaries stand behind the figure at `path`, rather than days or inspections. */
export function hasPeople(path) {
  return !["days", "monitoring"].includes(path.split(".")[0]);
}

export function isEmptyFigures(figures) {
  return Object.values(figures).every((values) => Object.values(values).every((value) => value === 0));
}
