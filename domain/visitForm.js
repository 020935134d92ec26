import pick from "lodash/pick";

import { toIndiaDate } from "./calendar";
import { getRecordTimestamp } from "./recordTimestamp";
import { suggestNextDueDate, suggestVisitPurpose } from "./visitSuggestions";

const COPIED_FIELDS = ["purpose", "findings", "counselling", "nextDueDate", "photoKeys"];
const NO_COORDINATES = { lat: null, lng: null };

/** Returns the values that the visit form opens with. Its `date` is a day, whereas a visit's is a timestamp. */
export function getInitialVisitValues({ beneficiary, storedVisit, dueVisit, isFlagged }, today) {
  if (storedVisit) return { ...pick(storedVisit, COPIED_FIELDS), date: toIndiaDate(storedVisit.date) };
  return {
    date: today,
    purpose: suggestVisitPurpose(beneficiary, { date: today, dueVisit }),
    findings: "",
    counselling: [],
    nextDueDate: suggestNextDueDate(beneficiary, { date: today, isFlagged }),
    photoKeys: [],
  };
}

// A GPS stamp shows where the phone was on the day of the visit, so it is valid for no other day.
function getCoordinates(date, { storedVisit, position, currentTimestamp }) {
  const source = storedVisit ?? { ...position, date: currentTimestamp };
  return toIndiaDate(source.date) === date ? { ...NO_COORDINATES, ...pick(source, "lat", "lng") } : NO_COORDINATES;
}

/** Returns the record fields for the form's `values`. `position` is the phone's, or null; a correction ignores it. */
export function buildVisitFields(values, { storedVisit, position, currentTimestamp }) {
  return {
    ...pick(values, COPIED_FIELDS),
    findings: values.findings.trim(),
    date: getRecordTimestamp(values.date, { storedTimestamp: storedVisit?.date, currentTimestamp }),
    ...getCoordinates(values.date, { storedVisit, position, currentTimestamp }),
  };
}
