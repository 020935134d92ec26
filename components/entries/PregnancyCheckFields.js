import { findPreviousValue } from "../../domain/entryHistory";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { t } from "../../i18n";
import MeasurementInputGroup, { RESULT_DELAY_MS } from "./MeasurementInputGroup";
import PregnancyResult from "./PregnancyResult";

export default function PregnancyCheckFields({ form, entry, entries, isNew }) {
  const debouncedData = useDebouncedValue(entry.data, RESULT_DELAY_MS);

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
      <MeasurementInputGroup
        autoFocus={isNew}
        error={form.getError("data")}
        inputs={[
          buildInput("weightKg", t("common.units.kg")),
          buildInput("haemoglobin", t("common.units.gramsPerDecilitre")),
        ]}
      />
      <MeasurementInputGroup
        inputs={[
          buildInput("systolic", t("entries.pressureUnit"), { ...pressureProps, completePattern: /^\d{3}$/ }),
          buildInput("diastolic", t("entries.pressureUnit"), pressureProps),
        ]}
      />
      <PregnancyResult data={debouncedData} />
    </>
  );
}
