import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatAttendanceSummary } from "../../utils/dailyWorkText";
import { formatDate } from "../../utils/dateText";
import TimelineRow from "../entries/TimelineRow";
import AttendanceMonthSheet from "./AttendanceMonthSheet";

const APPEARANCE = { picture: "calendar", tint: "teal" };

/** A month of a child's attendance in her timeline, which opens as a calendar. */
export default function AttendanceTimelineItem({ item: { date, record }, beneficiary, today }) {
  const { openSheet } = useSheets();

  return (
    <TimelineRow
      date={date}
      today={today}
      appearance={APPEARANCE}
      title={t("dailyWork.attendance.title", { month: formatDate(record.month, "MMMM") })}
      summary={formatAttendanceSummary(record)}
      onPress={() => openSheet(AttendanceMonthSheet, { child: beneficiary, attendance: record })}
    />
  );
}
