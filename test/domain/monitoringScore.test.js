import { calculateMonitoringScore, listFailedItems, listUnansweredItems } from "../../domain/monitoringScore";
import cases from "../cases/monitoringScore.json";
import { buildChecklistItem } from "../support/factories";

const items = [
  buildChecklistItem({ key: "water" }),
  buildChecklistItem({ key: "meals", answerType: "score" }),
  buildChecklistItem({ key: "play", answerType: "score" }),
];

test.each(cases)("$title", ({ items: caseItems, answers, expectedScore }) => {
  expect(calculateMonitoringScore(caseItems, answers)).toBe(expectedScore);
});

test("leaves unanswered items out of the running score", () => {
  expect(calculateMonitoringScore(items, { water: "yes" })).toBe(100);
});

test("does not list an item scored 0 as unanswered", () => {
  expect(listUnansweredItems(items, { water: "no", meals: 0 })).toEqual([items[2]]);
});

test("lists items answered no or scored below 3 as failed", () => {
  expect(listFailedItems(items, { water: "no", meals: 2, play: 3 })).toEqual([items[0], items[1]]);
});
