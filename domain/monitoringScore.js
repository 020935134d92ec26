import round from "lodash/round";
import sumBy from "lodash/sumBy";

import { LIMITS } from "./limits";

const MAX_ITEM_SCORE = LIMITS.itemScore.max;
const MIN_PASSING_SCORE = 3;

const isAnswered = (answer) => answer !== undefined && answer !== null;
const isApplicable = (answer) => isAnswered(answer) && answer !== "notApplicable";

function getEarnedShare(answer) {
  if (typeof answer === "number") return answer / MAX_ITEM_SCORE;
  return answer === "yes" ? 1 : 0;
}

/**
 * Returns the percentage with one decimal, or null when no item applies. Unanswered items are left out, so partial
 * `answers` give the running score.
 */
export function calculateMonitoringScore(items, answers) {
  const applicableItems = items.filter(({ key }) => isApplicable(answers[key]));
  if (applicableItems.length === 0) return null;
  const earnedWeight = sumBy(applicableItems, ({ key, weight }) => getEarnedShare(answers[key]) * weight);
  const percentage = (earnedWeight / sumBy(applicableItems, "weight")) * 100;
  // The inner rounding removes floating-point error, so that an exact half always rounds up.
  return round(round(percentage, 6), 1);
}

export function listUnansweredItems(items, answers) {
  return items.filter(({ key }) => !isAnswered(answers[key]));
}

/** An item fails when it is answered "no" or scored below 3. */
export function isFailingAnswer(answer) {
  return typeof answer === "number" ? answer < MIN_PASSING_SCORE : answer === "no";
}

export function listFailedItems(items, answers) {
  return items.filter(({ key }) => isFailingAnswer(answers[key]));
}
