import { findPreviousValue } from "../../domain/entryHistory";
import { useSettledValue } from "../../hooks/useSettledValue";
import { t } from "../../i18n";
import MeasurementRow, { RESULT_DELAY_MILLISECONDS } from "./MeasurementRow";
import PregnancyResult from "./PregnancyResult";

export default function PregnancyCheckFields({ form, entry, entries, isNew }) {
  const settledData = useSettledValue(entry.data, RESULT_DELAY_MILLISECONDS);

  function buildInput(field, unit, inputProps) {
    return {
      label: t(`entries.fields.${field}`),
      unit,
      previousValue: findPreviousValue(entries.data ?? [], entry, field),
      ...form.getFieldProps(`data.${field}`),
      ...inputProps,
    };
  }

  const pressureProps = { inputMode: "numeric", maxLength: 3 };
  return (
    <>
      <MeasurementRow
        autoFocus={isNew}
        error={form.getError("data")}
        inputs={[
          buildInput("weightKg", t("common.units.kg")),
          buildInput("haemoglobin", t("common.units.gramsPerDecilitre")),
        ]}
      />
      <MeasurementRow
        inputs={[
          buildInput("systolic", t("entries.pressureUnit"), { ...pressureProps, completePattern: /^\d{3}$/ }),
          buildInput("diastolic", t("entries.pressureUnit"), pressureProps),
        ]}
      />
      <PregnancyResult data={settledData} />
    </>
  );
}
