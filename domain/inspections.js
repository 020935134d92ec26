import keyBy from "lodash/keyBy";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";

import { toIndiaDate } from "./calendar";
import { calculateMonitoringScore } from "./monitoringScore";
import { getNameSortKey } from "./nameOrder";
import { compareByDate } from "./records";
import { getRecordTimestamp } from "./recordTimestamp";
import { getRegionPath, getSubtreeIds } from "./regionTree";

/** Returns the templates of the centre's region and its ancestors, the nearest region first and the built-in one last. */
export function listCentreTemplates(templates, centre, regionTree) {
  const regionIds = [null, ...getRegionPath(regionTree, centre.regionId).map(({ id }) => id)];
  return sortBy(
    templates.filter(({ regionId }) => regionIds.includes(regionId)),
    [({ regionId }) => -regionIds.indexOf(regionId), getNameSortKey],
  );
}

/** The built-in template and those of higher regions can be used and duplicated, but not changed. */
export function canEditTemplate(template, user, regionTree) {
  return getSubtreeIds(regionTree, user.regionId).has(template.regionId);
}

/**
 * Returns the latest of one centre's `inspections` that precedes `inspection`, or null. Only those of the same
 * template count, because scores of different templates are not comparable.
 */
export function findPreviousInspection(inspections, inspection) {
  const earlierInspections = inspections.filter(
    (other) =>
      other.id !== inspection.id && other.templateId === inspection.templateId && compareByDate(other, inspection) < 0,
  );
  return earlierInspections.sort(compareByDate).at(-1) ?? null;
}

/** Returns the answers of `previousInspection` by item key, without those whose item has changed its answer type. */
export function getPreviousAnswers(items, previousInspection) {
  const previousItemsByKey = keyBy(previousInspection?.items, "key");
  const comparableItems = items.filter(({ key, answerType }) => previousItemsByKey[key]?.answerType === answerType);
  return Object.fromEntries(comparableItems.map(({ key }) => [key, previousInspection.answers[key]]));
}

/** Returns the difference of the whole percentages that users see, or null unless both inspections have a score. */
export function getScoreChange(inspection, previousInspection) {
  if (inspection.score === null || (previousInspection?.score ?? null) === null) return null;
  return Math.round(inspection.score) - Math.round(previousInspection.score);
}

/** Returns the values that the monitoring form opens with. `checklist` stays null until the first answer fixes it. */
export function getInitialInspectionValues(storedRecord, today) {
  if (!storedRecord) return { date: today, checklist: null, answers: {}, observations: "", photoKeys: [] };
  return {
    ...pick(storedRecord, "answers", "observations", "photoKeys"),
    date: toIndiaDate(storedRecord.date),
    checklist: { version: storedRecord.templateVersion, items: storedRecord.items },
  };
}

/** Returns the record fields for the form's `values`, answered on `checklist` (`{ version, items }`). */
export function buildInspectionFields(values, { checklist, storedRecord, currentTimestamp }) {
  return {
    templateVersion: checklist.version,
    items: checklist.items,
    answers: values.answers,
    score: calculateMonitoringScore(checklist.items, values.answers),
    observations: values.observations.trim(),
    photoKeys: values.photoKeys,
    date: getRecordTimestamp(values.date, { storedTimestamp: storedRecord?.date, currentTimestamp }),
  };
}
