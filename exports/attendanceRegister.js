import { buildAttendance, listAttendanceMonths } from "../domain/attendance";
import { listMonthDates } from "../domain/calendar";
import { sortByName } from "../domain/nameOrder";
import { t } from "../i18n";
import { formatDate, formatMonth } from "../utils/dateText";
import { listCentreDetails } from "./centreDetails";
import { html } from "./html";
import { buildPrintDocument, renderTable } from "./printLayout";

const MARKS = { present: "✓", absent: "×", closed: "–" };

/** Returns `[{ child, presentDates, absentDates }]` by name, for the children who came or were expected. */
function listChildAttendance(beneficiaries, attendance) {
  const children = sortByName(beneficiaries).filter(({ type }) => type === "child");
  return children.flatMap((child) => listAttendanceMonths(child, attendance).map((days) => ({ child, ...days })));
}

/** One month's attendance as a grid of children by days; `records` come from loadCentreRecords. */
export function buildAttendanceRegister({ centre, records, month, today }) {
  const attendance = buildAttendance(records);
  const children = listChildAttendance(records.beneficiaries, attendance);
  const dates = listMonthDates(month);

  function getMark({ presentDates, absentDates }, date) {
    if (presentDates.includes(date)) return MARKS.present;
    if (absentDates.includes(date)) return html`<span class="severe">${MARKS.absent}</span>`;
    return attendance.closedDates.has(date) ? MARKS.closed : "";
  }

  const countPresent = (date) => children.filter(({ presentDates }) => presentDates.includes(date)).length;
  const renderDayHeading = (date) => html`${formatDate(date, "D")}<br />${formatDate(date, "dd")}`;
  const childRows = children.map((days) => [
    days.child.name,
    ...dates.map((date) => getMark(days, date)),
    days.presentDates.length,
  ]);
  const totalRow = [
    html`<b>${t("exports.attendance.presentCount")}</b>`,
    ...dates.map((date) => attendance.openDates.has(date) && countPresent(date)),
    children.flatMap(({ presentDates }) => presentDates).length,
  ];
  const feedingRow = [
    html`<b>${t("exports.attendance.fed")}</b>`,
    ...dates.map((date) => attendance.feedingDates.has(date) && MARKS.present),
    attendance.feedingDates.size,
  ];

  return buildPrintDocument({
    title: t("exports.attendanceRegister"),
    details: [
      ...listCentreDetails(centre),
      [t("exports.labels.month"), formatMonth(month)],
      [t("reports.figures.days.open"), String(attendance.openDates.size)],
    ],
    body: [
      renderTable(
        [t("exports.labels.name"), ...dates.map(renderDayHeading), t("exports.labels.total")],
        [...childRows, totalRow, feedingRow],
        "grid",
      ),
      html`<p class="note">${t("exports.attendance.legend", MARKS)}</p>`,
    ],
    signerRoles: ["worker", "supervisor"],
    today,
    isLandscape: true,
  });
}
