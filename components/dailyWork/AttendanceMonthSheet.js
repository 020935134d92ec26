import { formatMonth } from "../../utils/dateText";
import Sheet from "../ui/Sheet";
import MonthGrid from "./MonthGrid";

const LEGEND_STATUSES = ["present", "absent"];

/** The days of `attendance`, one month of listAttendanceMonths. */
export default function AttendanceMonthSheet({ child, attendance: { month, presentDates, absentDates } }) {
  const days = [
    ...presentDates.map((date) => ({ date, status: "present" })),
    ...absentDates.map((date) => ({ date, status: "absent" })),
  ];

  return (
    <Sheet title={formatMonth(month)} subtitle={child.name} picture="calendar" tint="teal">
      <MonthGrid month={month} days={days} legendStatuses={LEGEND_STATUSES} />
    </Sheet>
  );
}
