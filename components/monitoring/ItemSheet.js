import { ANSWER_TYPES } from "../../domain/enums";
import { LIMITS } from "../../domain/limits";
import { normalizeText } from "../../domain/normalization";
import { validateChecklistItem } from "../../domain/validation/monitoring";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import SegmentedField from "../ui/SegmentedField";
import Stepper from "../ui/Stepper";
import TextField from "../ui/TextField";

const WEIGHT_STEP = 0.5;

function buildItem(values) {
  return { ...values, label: normalizeText(values.label), labelHindi: normalizeText(values.labelHindi) };
}

/** Edits one checklist item and passes the result to `onSave`; nothing is stored until the template is saved. */
export default function ItemSheet({ title, item, onSave, onClose }) {
  const form = useValidatedForm({
    initialValues: { ...item, labelHindi: item.labelHindi ?? "" },
    validate: (values) => validateChecklistItem(buildItem(values)),
    onSubmit: (values) => {
      onSave(buildItem(values));
      onClose();
    },
  });
  const weightLabel = t("monitoring.templates.weight");

  return (
    <FormSheet form={form} title={title} submitLabel={t("common.done")} onClose={onClose}>
      <TextField multiline label={t("monitoring.templates.label")} {...form.getFieldProps("label")} />
      <TextField multiline label={t("monitoring.templates.labelHindi")} {...form.getFieldProps("labelHindi")} />
      <SegmentedField
        label={t("monitoring.templates.answerType")}
        options={getEnumOptions("answerType", ANSWER_TYPES)}
        {...form.getFieldProps("answerType")}
      />
      <Field label={weightLabel} hint={t("monitoring.templates.weightHint")} error={form.getError("weight")}>
        <Stepper label={weightLabel} step={WEIGHT_STEP} {...LIMITS.itemWeight} {...form.getFieldProps("weight")} />
      </Field>
    </FormSheet>
  );
}
