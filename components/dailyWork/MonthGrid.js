import { StyleSheet, View } from "react-native";

import { countDaysWithStatus, listMonthWeeks } from "../../domain/registerCalendar";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatDate } from "../../utils/dateText";
import Badge from "../ui/Badge";
import Text from "../ui/Text";
import DayCell, { APPEARANCE_BY_STATUS } from "./DayCell";

/** A month by weeks. `days` are `{ date, status }`; the legend counts the days of each of `legendStatuses`. */
export default function MonthGrid({ month, days, legendStatuses, selectedDate, onSelectDate }) {
  const weeks = listMonthWeeks(month);
  const statusesByDate = new Map(days.map(({ date, status }) => [date, status]));
  // The second week of every month has all seven weekdays.
  const fullWeek = weeks[1];

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {fullWeek.map((date) => (
          <Text
            key={date}
            variant="small"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.cell}
          >
            {formatDate(date, "ddd")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week.find(Boolean)} style={styles.week}>
          {week.map((date, index) => (
            <View key={index} style={styles.cell}>
              {date && (
                <DayCell
                  date={date}
                  status={statusesByDate.get(date)}
                  isSelected={date === selectedDate}
                  onPress={onSelectDate && (() => onSelectDate(date))}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.legend}>
        {legendStatuses.map((status) => (
          <Badge
            key={status}
            {...APPEARANCE_BY_STATUS[status]}
            label={`${t(`dailyWork.calendar.statuses.${status}`)}: ${countDaysWithStatus(days, status)}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  week: { flexDirection: "row", gap: spacing.xs },
  cell: { flex: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm, marginTop: spacing.sm },
});
