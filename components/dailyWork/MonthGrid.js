import clamp from "lodash/clamp";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { countDaysWithStatus, listMonthWeeks } from "../../domain/registerCalendar";
import { t } from "../../i18n";
import { sizes, spacing } from "../../theme";
import { formatDate } from "../../utils/dateText";
import Badge from "../ui/Badge";
import Text from "../ui/Text";
import DayCell, { APPEARANCE_BY_STATUS } from "./DayCell";

const WEEKDAY_COUNT = 7;
const SHEET_PADDING = spacing.lg;
const MIN_SIDE_MARGIN = 2;

/** Returns how far each side extends into the sheet's padding, to bring the columns nearer to a touch target. */
function getSideOverflow(windowWidth) {
  const missingWidth = WEEKDAY_COUNT * sizes.touchTarget - (windowWidth - 2 * SHEET_PADDING);
  return clamp(missingWidth / 2, 0, SHEET_PADDING - MIN_SIDE_MARGIN);
}

/** A month by weeks, inside a Sheet. `days` are `{ date, status }`; the legend counts the days of each of `legendStatuses`. */
export default function MonthGrid({ month, days, legendStatuses, selectedDate, onSelectDate }) {
  const { width } = useWindowDimensions();
  const weeks = listMonthWeeks(month);
  const statusesByDate = new Map(days.map(({ date, status }) => [date, status]));
  // The second week of every month has all seven weekdays.
  const fullWeek = weeks[1];

  return (
    <>
      <View style={{ marginHorizontal: -getSideOverflow(width) }}>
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
      </View>
      <View style={styles.legend}>
        {legendStatuses.map((status) => (
          <Badge
            key={status}
            {...APPEARANCE_BY_STATUS[status]}
            label={`${t(`dailyWork.calendar.statuses.${status}`)}: ${countDaysWithStatus(days, status)}`}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  cell: { flex: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.xs },
});
