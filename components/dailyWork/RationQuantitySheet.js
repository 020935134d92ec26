import { RATION_UNITS } from "../../domain/enums";
import { parseDecimal } from "../../domain/normalization";
import { validateRation } from "../../domain/rationRound";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { formatEnum, getEnumOptions } from "../../utils/enumText";
import MeasurementInputGroup from "../entries/MeasurementInputGroup";
import FormSheet from "../ui/FormSheet";
import SegmentedField from "../ui/SegmentedField";

const toRation = ({ quantity, unit }) => ({ quantity: parseDecimal(quantity), unit });

/** Changes the `{ quantity, unit }` that everyone in `group` receives. */
export default function RationQuantitySheet({ group, ration, onChange, onClose }) {
  const form = useValidatedForm({
    initialValues: { quantity: String(ration.quantity), unit: ration.unit },
    validate: (values) => validateRation(toRation(values)),
    onSubmit: (values) => {
      onChange(toRation(values));
      onClose();
    },
  });
  const quantityInput = {
    label: t("entries.quantity"),
    unit: formatEnum("rationUnit", form.values.unit),
    ...form.getFieldProps("quantity"),
  };

  return (
    <FormSheet
      form={form}
      title={t("dailyWork.ration.quantityTitle")}
      subtitle={t(`dailyWork.ration.groups.${group}`)}
      picture="ration"
      tint="green"
      submitLabel={t("common.done")}
      onClose={onClose}
    >
      <MeasurementInputGroup autoFocus inputs={[quantityInput]} />
      <SegmentedField
        label={t("entries.unit")}
        options={getEnumOptions("rationUnit", RATION_UNITS)}
        {...form.getFieldProps("unit")}
      />
    </FormSheet>
  );
}
