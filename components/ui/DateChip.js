import { useSheets } from "../../hooks/useSheets";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatRelativeDate } from "../../utils/dateText";
import Chip from "./Chip";
import DateSheet from "./DateSheet";

/** Shows the day that an entry is for, and changes it to today or an earlier day. */
export default function DateChip({ value, minDate, onChange }) {
  const { openSheet } = useSheets();
  const label = formatRelativeDate(value, useToday());

  return (
    <Chip
      icon="calendar-outline"
      label={label}
      aria-label={`${t("common.date")}: ${label}`}
      onPress={() => openSheet(DateSheet, { value, minDate, onSelect: onChange })}
    />
  );
}
