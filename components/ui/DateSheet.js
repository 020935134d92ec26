import { addDays, isValidDate } from "../../domain/calendar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import ChipField from "./ChipField";
import DatePartsField from "./DatePartsField";
import FormSheet from "./FormSheet";

function validateChosenDate(date, minDate, today) {
  if (!isValidDate(date)) {
    return { date: { code: "invalid" } };
  }
  if (date > today) {
    return { date: { code: "futureDate" } };
  }
  return date < minDate ? { date: { message: t("common.earliestDate", { date: formatDateWithYear(minDate) }) } } : {};
}

/** Chooses today or an earlier day, not before `minDate`. */
export default function DateSheet({ value, minDate, onSelect, onClose }) {
  const today = useToday();
  const form = useValidatedForm({
    initialValues: { date: value },
    validate: ({ date }) => validateChosenDate(date, minDate, today),
    onSubmit: ({ date }) => {
      onSelect(date);
      onClose();
    },
  });
  const shortcuts = [
    { value: today, label: t("common.today") },
    { value: addDays(today, -1), label: t("common.yesterday") },
  ];

  function selectShortcut(date) {
    form.setValue("date", date);
    form.submit();
  }

  return (
    <FormSheet form={form} title={t("common.chooseDate")} submitLabel={t("common.done")} onClose={onClose}>
      <ChipField options={shortcuts} value={form.values.date} onChange={selectShortcut} />
      <DatePartsField label={t("common.date")} minDate={minDate} maxDate={today} {...form.getFieldProps("date")} />
    </FormSheet>
  );
}
