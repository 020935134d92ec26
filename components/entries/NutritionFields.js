import { findPreviousValue } from "../../domain/entryHistory";
import { MEALS, NUTRITION_TYPES, RATION_UNITS } from "../../domain/enums";
import { t } from "../../i18n";
import { formatEnum, getEnumOptions } from "../../utils/enumText";
import ChipField from "../ui/ChipField";
import SegmentedField from "../ui/SegmentedField";
import EntryTypeField from "./EntryTypeField";
import MeasurementInputGroup from "./MeasurementInputGroup";

export default function NutritionFields({ form, entry, entries, canChooseType }) {
  const { type, unit } = form.values.data;
  const sameUnitEntries = (entries.data ?? []).filter(({ data }) => data.unit === unit);
  const quantityInput = {
    label: t("entries.quantity"),
    unit: formatEnum("rationUnit", unit),
    previousValue: findPreviousValue(sameUnitEntries, entry, "quantity"),
    ...form.getFieldProps("data.quantity"),
  };

  return (
    <>
      {canChooseType && (
        <EntryTypeField kind="nutrition" types={NUTRITION_TYPES} {...form.getFieldProps("data.type")} />
      )}
      {type === "meal" && (
        <ChipField
          isMultiple
          label={t("entries.meals")}
          options={getEnumOptions("meal", MEALS)}
          {...form.getFieldProps("data.meals")}
        />
      )}
      {type === "takeHomeRation" && (
        <>
          <MeasurementInputGroup inputs={[quantityInput]} />
          <SegmentedField
            label={t("entries.unit")}
            options={getEnumOptions("rationUnit", RATION_UNITS)}
            {...form.getFieldProps("data.unit")}
          />
        </>
      )}
    </>
  );
}
