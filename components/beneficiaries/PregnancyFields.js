import { isValidDate } from "../../domain/calendar";
import { PREGNANCY_OUTCOMES } from "../../domain/enums";
import { getExpectedDeliveryDate } from "../../domain/pregnancy";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import { getEnumOptions } from "../../utils/enumText";
import ChipField from "../ui/ChipField";
import DatePartsField from "../ui/DatePartsField";

/** The LMP date of the beneficiary `form` and, with `hasDelivery`, the date and outcome of the delivery. */
export default function PregnancyFields({ form, hasDelivery, isNew, today }) {
  const { type, lmpDate, deliveryDate } = form.values;
  const expectedDate = type === "pregnant" && isValidDate(lmpDate) && getExpectedDeliveryDate(lmpDate);
  // A pregnancy loss ends an enrolment, so nobody is registered with one.
  const outcomes = PREGNANCY_OUTCOMES.filter((outcome) => !isNew || outcome !== "pregnancyLoss");

  return (
    <>
      {(type === "pregnant" || !isNew || lmpDate !== null) && (
        <DatePartsField
          label={t("beneficiaries.fields.lmpDate")}
          hint={
            expectedDate ? t("beneficiaries.form.expectedDelivery", { date: formatDateWithYear(expectedDate) }) : null
          }
          maxDate={today}
          {...form.getFieldProps("lmpDate")}
        />
      )}
      {hasDelivery && (
        <DatePartsField
          label={t("beneficiaries.fields.deliveryDate")}
          hint={type === "pregnant" && !deliveryDate ? t("beneficiaries.form.deliveryHint") : null}
          maxDate={today}
          {...form.getFieldProps("deliveryDate")}
        />
      )}
      {hasDelivery && deliveryDate !== null && (
        <ChipField
          label={t("beneficiaries.fields.pregnancyOutcome")}
          options={getEnumOptions("pregnancyOutcome", outcomes)}
          {...form.getFieldProps("pregnancyOutcome")}
        />
      )}
    </>
  );
}
