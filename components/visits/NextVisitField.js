import { addDays, addMonths } from "../../domain/calendar";
import { t } from "../../i18n";
import ChipField from "../ui/ChipField";
import DatePartsField from "../ui/DatePartsField";

/** The next visit's date, with shortcuts counted from `visitDate`. In pregnancy a visit is due monthly in any case. */
export default function NextVisitField({ visitDate, isPregnant, value, onChange, error }) {
  const shortcuts = [
    ...(isPregnant ? [] : [{ value: null, label: t("visits.form.noNextVisit") }]),
    { value: addDays(visitDate, 7), label: t("visits.form.inOneWeek") },
    { value: addDays(visitDate, 14), label: t("visits.form.inTwoWeeks") },
    { value: addMonths(visitDate, 1), label: t("visits.form.inOneMonth") },
  ];

  return (
    <>
      <ChipField label={t("visits.nextVisit")} options={shortcuts} value={value} onChange={onChange} />
      <DatePartsField
        label={t("visits.form.nextVisitDate")}
        hint={isPregnant && value === null ? t("visits.form.monthlyHint") : undefined}
        minDate={visitDate}
        value={value}
        onChange={onChange}
        error={error}
      />
    </>
  );
}
