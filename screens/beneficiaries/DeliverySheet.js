import ChipField from "../../components/ui/ChipField";
import DatePartsField from "../../components/ui/DatePartsField";
import FormSheet from "../../components/ui/FormSheet";
import Notice from "../../components/ui/Notice";
import { updateBeneficiary } from "../../database/beneficiaryRepository";
import { PREGNANCY_OUTCOMES } from "../../domain/enums";
import { validateRecord } from "../../domain/validation";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";

/** Ends the pregnancy of `woman` and passes her updated record to `onSaved`. */
export default function DeliverySheet({ woman, onSaved, onClose }) {
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const today = useToday();
  const form = useValidatedForm({
    initialValues: { deliveryDate: today, pregnancyOutcome: "liveBirth" },
    validate: (values) => validateRecord("beneficiaries", { ...woman, ...values, type: "lactating" }, { today }),
    onSubmit: async (values) => {
      const savedWoman = await updateBeneficiary(database, woman, values, today);
      showSnackbar(t("common.saved"));
      onClose();
      onSaved(savedWoman);
    },
  });
  const { pregnancyOutcome } = form.values;

  return (
    <FormSheet
      form={form}
      title={t("beneficiaries.delivery.title")}
      subtitle={woman.name}
      picture="woman"
      tint="violet"
      onClose={onClose}
    >
      <ChipField
        label={t("beneficiaries.fields.pregnancyOutcome")}
        options={getEnumOptions("pregnancyOutcome", PREGNANCY_OUTCOMES)}
        {...form.getFieldProps("pregnancyOutcome")}
      />
      <DatePartsField
        label={pregnancyOutcome === "pregnancyLoss" ? t("common.date") : t("beneficiaries.fields.deliveryDate")}
        minDate={woman.lmpDate}
        maxDate={today}
        {...form.getFieldProps("deliveryDate")}
      />
      <Notice message={t(`beneficiaries.delivery.effects.${pregnancyOutcome}`)} />
    </FormSheet>
  );
}
