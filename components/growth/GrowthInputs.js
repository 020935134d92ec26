import { findPreviousValue } from "../../domain/entryHistory";
import { t } from "../../i18n";
import MeasurementInputGroup from "../entries/MeasurementInputGroup";

// A height board reads to one decimal, so the height is complete with it. A scale can show two.
const COMPLETE_HEIGHT_PATTERN = /[.,].$/;

/** The inputs of `data.weightKg`, `data.heightCm` and `data.muacCm` of `form`, with the values before `entry`. */
export default function GrowthInputs({ form, entry, entries, ...groupProps }) {
  const buildInput = (field, unit) => ({
    label: t(`entries.fields.${field}`),
    unit: t(`common.units.${unit}`),
    previousValue: findPreviousValue(entries, entry, field),
    ...form.getFieldProps(`data.${field}`),
  });

  return (
    <MeasurementInputGroup
      {...groupProps}
      error={form.getError("data")}
      inputs={[
        buildInput("weightKg", "kg"),
        { ...buildInput("heightCm", "cm"), completePattern: COMPLETE_HEIGHT_PATTERN },
        buildInput("muacCm", "cm"),
      ]}
    />
  );
}
