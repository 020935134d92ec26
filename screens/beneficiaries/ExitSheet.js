import ChipField from "../../components/ui/ChipField";
import DatePartsField from "../../components/ui/DatePartsField";
import FormSheet from "../../components/ui/FormSheet";
import Notice from "../../components/ui/Notice";
import SegmentedField from "../../components/ui/SegmentedField";
import { updateBeneficiary } from "../../database/beneficiaryRepository";
import { EXIT_REASONS_BY_STATUS, listExitReasons, validateExit } from "../../domain/enrolment";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";

/** Ends the enrolment of `beneficiary` as exited or transferred or, with `isDeath`, as deceased. */
export default function ExitSheet({ beneficiary, isDeath, onClose }) {
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const today = useToday();
  const form = useValidatedForm({
    initialValues: {
      status: isDeath ? "deceased" : "exited",
      exitReason: isDeath ? "death" : null,
      exitDate: beneficiary.exitDate ?? today,
    },
    validate: (values) => validateExit(values, beneficiary, today),
    onSubmit: async (values) => {
      await updateBeneficiary(database, beneficiary, values, today);
      showSnackbar(t("common.saved"));
      onClose();
    },
  });
  const { status } = form.values;

  function changeStatus(chosenStatus) {
    form.setValue("status", chosenStatus);
    form.setValue("exitReason", null);
  }

  return (
    <FormSheet
      form={form}
      title={t(`beneficiaries.actions.${isDeath ? "markDeceased" : "exit"}`)}
      subtitle={beneficiary.name}
      onClose={onClose}
    >
      {!isDeath && (
        <>
          <SegmentedField
            label={t("beneficiaries.filters.status")}
            options={getEnumOptions("beneficiaryStatus", Object.keys(EXIT_REASONS_BY_STATUS))}
            value={status}
            onChange={changeStatus}
          />
          <ChipField
            label={t("beneficiaries.fields.exitReason")}
            options={getEnumOptions("exitReason", listExitReasons(status, beneficiary))}
            {...form.getFieldProps("exitReason")}
          />
        </>
      )}
      <DatePartsField
        label={t("common.date")}
        minDate={beneficiary.dob}
        maxDate={today}
        {...form.getFieldProps("exitDate")}
      />
      <Notice message={t("beneficiaries.exit.effect")} />
    </FormSheet>
  );
}
