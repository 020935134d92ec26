import clamp from "lodash/clamp";
import { addDays, getMonthStart } from "../../domain/calendar";
import { calculateMonitoringScore } from "../../domain/monitoringScore";
import builtInTemplate from "../../server/monitoring/builtin_template.json";
import { createSavedRecord, getEarlierDate, getLaterDate, getSaveTime, getWorkingDay, isCurrentMonth } from "./history";

const IMPROVEMENT_PER_MONTH = 0.015;
const OBSERVATIONS = [
  "Registers are up to date. The weighing scale needs a new battery.",
  "Children were at a story session. Asked for the toilet to be cleaned daily.",
  "Ration stock is low; informed the project office.",
  "केंद्र समय पर खुला मिला। पीने के पानी का बर्तन ढककर रखने को कहा।",
  "",
];

function generateAnswer(random, { answerType }, standard) {
  if (random.isTrue(0.03)) return "notApplicable";
  if (answerType === "yesNo") return random.isTrue(standard) ? "yes" : "no";
  return clamp(Math.round(random.getNormal(5 * standard, 0.6)), 0, 5);
}

function generateInspection(context, month, monthsAgo) {
  const { random, quality, supervisorId, today } = context;
  const { id: templateId, version: templateVersion, items } = builtInTemplate;
  const latestDate = getLaterDate(addDays(today, -2), getMonthStart(month));
  const date = getEarlierDate(getWorkingDay(month, random.getInteger(8, 24)), latestDate);
  const standard = quality - 0.1 - monthsAgo * IMPROVEMENT_PER_MONTH;
  const answers = Object.fromEntries(items.map((item) => [item.key, generateAnswer(random, item, standard)]));
  return createSavedRecord(context, "monitoringRecords", date, {
    templateId,
    templateVersion,
    items,
    answers,
    score: calculateMonitoringScore(items, answers),
    date: getSaveTime(context, date),
    observations: random.pickOne(OBSERVATIONS),
    createdBy: supervisorId,
    updatedBy: supervisorId,
  });
}

/** Returns one inspection per month on the built-in checklist template. */
export function generateMonitoringRecords(context, { isInspectedThisMonth }) {
  return context.months
    .filter((month) => isInspectedThisMonth || !isCurrentMonth(context, month))
    .map((month, index) => generateInspection(context, month, context.months.length - 1 - index));
}
