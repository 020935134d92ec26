import { isValidDate } from "../../domain/calendar";
import { t } from "../../i18n";
import { formatAge } from "../../utils/beneficiaryText";
import { formatDateWithYear } from "../../utils/dateText";
import { joinParts } from "../../utils/text";
import Columns from "../ui/Columns";
import DatePartsField from "../ui/DatePartsField";
import Field from "../ui/Field";
import TextField from "../ui/TextField";

/** The date of birth of the beneficiary `form`, or the age when the date is unknown. */
export default function BirthField({ form, today }) {
  const { type, isDobEstimated, dob } = form.values;
  const toggleMode = () => form.setValue("isDobEstimated", !isDobEstimated);

  if (!isDobEstimated) {
    return (
      <DatePartsField
        label={t("beneficiaries.fields.dob")}
        hint={isValidDate(dob) && dob <= today && joinParts(formatDateWithYear(dob), formatAge(dob, today))}
        actionLabel={t("beneficiaries.form.enterAge")}
        onAction={toggleMode}
        maxDate={today}
        {...form.getFieldProps("dob")}
      />
    );
  }

  const renderAgeInput = (fieldName) => (
    <TextField
      aria-label={t(`beneficiaries.form.${fieldName}.label`)}
      unit={t(`beneficiaries.form.${fieldName}.unit`)}
      inputMode="numeric"
      maxLength={2}
      isInvalid={Boolean(form.getError("dob"))}
      {...form.getFieldProps(fieldName)}
    />
  );

  return (
    <Field
      label={t("beneficiaries.fields.age")}
      actionLabel={t("beneficiaries.form.enterDob")}
      onAction={toggleMode}
      error={form.getError("dob")}
    >
      <Columns>
        {renderAgeInput("ageYears")}
        {type === "child" && renderAgeInput("ageMonths")}
      </Columns>
    </Field>
  );
}
