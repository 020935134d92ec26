import { getHalfMonth } from "../domain/rationRound";
import { isRegisteredAfter } from "../domain/roster";
import { t } from "../i18n";
import { describeBeneficiary, formatAge } from "./beneficiaryText";
import { formatBriefDate, formatDate } from "./dateText";
import { formatEntrySummary } from "./entryText";
import { joinParts } from "./text";

/** Describes someone on the roster of `date`. The guardian's name distinguishes two children of one name. */
export function describeRosterPerson(person, date) {
  const registrationText =
    isRegisteredAfter(person, date) &&
    t("dailyWork.registeredLater", { date: formatBriefDate(person.registrationDate, date) });
  const description = person.type === "child" ? formatAge(person.dob, date) : describeBeneficiary(person, date);
  return joinParts(description, person.guardianName, registrationText);
}

/** "Present 18 of 22 days · food on 17 days", for one month of listAttendanceMonths. */
export function formatAttendanceSummary({ presentDates, absentDates, fedDayCount }) {
  const presentCount = presentDates.length;
  return joinParts(
    t("dailyWork.attendance.presentDays", { presentCount, count: presentCount + absentDates.length }),
    fedDayCount > 0 && t("dailyWork.attendance.fedDays", { count: fedDayCount }),
  );
}

/** "1.5 kg" or "2 packets" */
export function formatRation({ quantity, unit }) {
  return formatEntrySummary({ kind: "nutrition", data: { type: "takeHomeRation", quantity, unit } });
}

/** "16–31 January" */
export function formatHalfMonth(date, today) {
  const { startDate, endDate } = getHalfMonth(date);
  return t("dailyWork.ration.period", {
    startDay: formatDate(startDate, "D"),
    endDate: formatBriefDate(endDate, today),
  });
}
