// Each rate is null when there is nothing to divide by, so that no screen shows NaN or a misleading 0%.

const divide = (dividend, divisor) => (divisor > 0 ? dividend / divisor : null);

export function getPercentage(part, whole) {
  return divide(part * 100, whole);
}

export function countBeneficiaries({ beneficiaries }) {
  return beneficiaries.child + beneficiaries.pregnant + beneficiaries.lactating;
}

/** Returns the percentage of children with a growth entry in the month. */
export function getMeasuringCoverage({ growth }) {
  return getPercentage(growth.measured, growth.measured + growth.notMeasured);
}

/** Returns the number of children that one indicator, such as `figures.muac`, classified. */
export function countClassified({ normal, moderate, severe }) {
  return normal + moderate + severe;
}

/** Returns the percentage of classified children who are moderate or severe by one indicator. */
export function getPrevalence(results) {
  return getPercentage(results.moderate + results.severe, countClassified(results));
}

export function countAnaemic({ anaemia }) {
  return anaemia.mild + anaemia.moderate + anaemia.severe;
}

/** Returns the percentage of tested women with anaemia. */
export function getAnaemiaPrevalence(figures) {
  return getPercentage(countAnaemic(figures), countAnaemic(figures) + figures.anaemia.normal);
}

/** Returns the percentage of due visits that were done. */
export function getVisitCompletion({ visits }) {
  return getPercentage(visits.done, visits.due);
}

export function getAverageScore({ monitoring }) {
  return divide(monitoring.scoreSum, monitoring.scored);
}

/** Returns the children present per centre and open day. */
export function getAverageAttendance({ attendance, days }) {
  return divide(attendance.childDays, days.open);
}
