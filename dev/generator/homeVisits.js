import round from "lodash/round";
import { addDays, addMonths, toNoonTimestamp } from "../../domain/calendar";
import { COUNSELLING_TOPICS_BY_STAGE } from "../../domain/enums";
import { createSavedRecord, isEnrolled } from "./history";

const NEWBORN_VISIT_DAYS = [3, 7, 14, 21, 28];
const MAX_PREGNANCY_VISIT_COUNT = 8;
const VILLAGE_RADIUS_DEGREES = 0.004;

const CONTENT_BY_PURPOSE = {
  pregnancy: {
    topics: COUNSELLING_TOPICS_BY_STAGE.pregnancy,
    findings: [
      "Takes her iron tablets daily. No complaints.",
      "Feels tired in the afternoon. Advised rest and an extra meal.",
      "आयरन की गोली रोज़ ले रही हैं। कोई परेशानी नहीं।",
      "Family has arranged transport for the delivery.",
    ],
  },
  newborn: {
    topics: COUNSELLING_TOPICS_BY_STAGE.underSixMonths,
    findings: [
      "Baby is active and feeding well.",
      "Showed the mother a better feeding position.",
      "बच्चा ठीक से दूध पी रहा है।",
    ],
  },
  growth: {
    topics: COUNSELLING_TOPICS_BY_STAGE.fromSixMonths,
    findings: [
      "Eats little at meals. Advised small, frequent feeds with added oil.",
      "Had loose stools last week, better now.",
      "भूख कम लगती है। दिन में पांच बार खिलाने की सलाह दी।",
    ],
  },
};

function createVisit(context, record, { purpose, date, nextDueDate = null }) {
  const { random, centre, workerId } = context;
  const { topics, findings } = CONTENT_BY_PURPOSE[purpose];
  const getNearbyCoordinate = (degrees) =>
    degrees === null ? null : round(degrees + random.getNumber(-VILLAGE_RADIUS_DEGREES, VILLAGE_RADIUS_DEGREES), 5);
  return createSavedRecord(context, "homeVisits", date, {
    beneficiaryId: record.id,
    date: toNoonTimestamp(date),
    purpose,
    findings: random.pickOne(findings),
    counselling: random.pickSome(topics),
    nextDueDate,
    lat: getNearbyCoordinate(centre.lat),
    lng: getNearbyCoordinate(centre.lng),
    createdBy: workerId,
  });
}

/** Returns evenly spaced visits, each due on the day of the next; `getDate(0)` is the due date after the last one. */
function planSeries(purpose, visitCount, getDate) {
  return Array.from({ length: visitCount }, (_, index) => ({
    purpose,
    date: getDate(index - visitCount),
    nextDueDate: getDate(index - visitCount + 1),
  }));
}

function planVisits({ today }, { record, condition, dueOffsetDays, omittedVisitDay }) {
  if (record.type !== "child") {
    const dueDate = record.deliveryDate ? addDays(record.deliveryDate, 12) : addDays(today, dueOffsetDays);
    return planSeries("pregnancy", MAX_PREGNANCY_VISIT_COUNT, (index) => addMonths(dueDate, index));
  }
  if (condition === "severe") return planSeries("growth", 4, (index) => addDays(today, dueOffsetDays + 7 * index));
  if (condition === "moderate") return planSeries("growth", 2, (index) => addDays(today, dueOffsetDays + 30 * index));
  return NEWBORN_VISIT_DAYS.filter((ageDays) => ageDays !== omittedVisitDay).map((ageDays) => ({
    purpose: "newborn",
    date: addDays(record.dob, ageDays),
  }));
}

export function generateHomeVisits(context, person) {
  return planVisits(context, person)
    .filter(({ date }) => date < context.today && isEnrolled(context, person.record, date))
    .map((plan) => createVisit(context, person.record, plan));
}
