import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getRegisterCalendar } from "../../database/dailyRegisterRepository";
import { getMonth, shiftMonth } from "../../domain/calendar";
import { exportAttendanceRegister } from "../../exports/exportFiles";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatMonth } from "../../utils/dateText";
import ShareButton from "../exports/ShareButton";
import IconButton from "../ui/IconButton";
import Sheet from "../ui/Sheet";
import StatusState from "../ui/StatusState";
import Text from "../ui/Text";
import MonthGrid from "./MonthGrid";

const LEGEND_STATUSES = ["open", "closed", "missing"];

/** A centre's registers by month, opening on `date`. `onSelect` receives another day that the user taps. */
export default function RegisterCalendarSheet({ centreId, date, onSelect, onClose }) {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(date));
  const calendar = useLiveQuery(getRegisterCalendar, { centreId, month, today }, ["dailyRegisters"]);

  function selectDate(chosenDate) {
    onClose();
    if (chosenDate !== date) {
      onSelect(chosenDate);
    }
  }

  return (
    <Sheet>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          variant="tinted"
          label={t("dailyWork.calendar.previousMonth")}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text role="heading" variant="heading" align="center" aria-live="polite" style={styles.title}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="tinted"
          label={t("dailyWork.calendar.nextMonth")}
          disabled={month >= getMonth(today)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      {calendar.error ? (
        <StatusState status="error" onRetry={calendar.retry} isCompact />
      ) : (
        // A grid without statuses is the placeholder while the days load, so the sheet opens at its final height.
        <MonthGrid
          {...(calendar.data ?? { month, days: [] })}
          legendStatuses={LEGEND_STATUSES}
          selectedDate={date}
          onSelectDate={calendar.data && selectDate}
        />
      )}
      <Text variant="caption" color="secondaryText" align="center">
        {t("dailyWork.calendar.hint")}
      </Text>
      <ShareButton
        label={t("exports.shareAttendance")}
        exportFile={exportAttendanceRegister}
        subject={{ centreId, month }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
