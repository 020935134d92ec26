import { useSheets } from "../../hooks/useSheets";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatRelativeDate } from "../../utils/dateText";
import { joinParts } from "../../utils/text";
import DateSheet from "../ui/DateSheet";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";

/** A Screen that names its day and centre. Its calendar button chooses another day, or calls `onOpenCalendar`. */
export default function CentreDayFrame({ centre, date, onChangeDate, onOpenCalendar, ...screenProps }) {
  const { openSheet } = useSheets();
  const today = useToday();

  function openDateSheet() {
    openSheet(DateSheet, { value: date, onSelect: (chosenDate) => chosenDate !== date && onChangeDate(chosenDate) });
  }

  return (
    <Screen
      subtitle={joinParts(formatRelativeDate(date, today), centre.name)}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t("dailyWork.changeDate")}
          onPress={onOpenCalendar ?? openDateSheet}
        />
      }
      {...screenProps}
    />
  );
}
