import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

import { registerBeneficiaries, updateBeneficiary } from "../../database/beneficiaryRepository";
import { toBeneficiaryFields, toFormValues, validateBeneficiaryForm } from "../../domain/beneficiaryForm";
import { findLikelyDuplicates } from "../../domain/duplicates";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import DuplicateSheet from "./DuplicateSheet";

const IDENTIFYING_FIELDS = ["name", "dob", "motherId"];

/** The age limits differ by type, so their messages cannot be looked up by field alone. */
function addAgeMessage(errors, { type }) {
  if (!["tooOld", "tooYoung"].includes(errors.dob?.code)) return errors;
  const message = t(`beneficiaries.form.${type === "child" ? "childAgeLimit" : "womanAgeLimit"}`, errors.dob);
  return { ...errors, dob: { ...errors.dob, message } };
}

/** The form state of `record`. Saving warns about likely duplicates among `beneficiaries` first. */
export function useBeneficiaryForm({ record, beneficiaries, today }) {
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const dismissedDuplicateIds = useRef([]);
  const isNew = !record.updatedAt;

  function listDuplicates(fields) {
    if (!isNew && IDENTIFYING_FIELDS.every((field) => fields[field] === record[field])) return [];
    return findLikelyDuplicates({ ...record, ...fields }, beneficiaries).filter(
      ({ beneficiary }) => !dismissedDuplicateIds.current.includes(beneficiary.id),
    );
  }

  function warnAboutDuplicates(duplicates) {
    openSheet(DuplicateSheet, {
      duplicates,
      today,
      onConfirm: () => {
        dismissedDuplicateIds.current.push(...duplicates.map(({ beneficiary }) => beneficiary.id));
        return form.submit();
      },
    });
  }

  async function saveValues(values) {
    const fields = toBeneficiaryFields(values, record, today);
    const duplicates = listDuplicates(fields);
    if (duplicates.length > 0) {
      warnAboutDuplicates(duplicates);
      return false;
    }

    if (isNew) {
      await registerBeneficiaries(database, [{ ...record, ...fields }], today);
    } else {
      await updateBeneficiary(database, record, fields, today);
    }
    showSnackbar(isNew ? t("beneficiaries.form.registered", { name: fields.name }) : t("common.saved"));
    if (isNew && record.previousRecordId) {
      navigation.replace("BeneficiaryDetail", { beneficiaryId: record.id });
    } else {
      navigation.goBack();
    }
    return true;
  }

  const form = useValidatedForm({
    initialValues: toFormValues(record, today),
    validate: (values) => addAgeMessage(validateBeneficiaryForm(values, record, today), values),
    onSubmit: saveValues,
    draftKey: isNew ? `newBeneficiary:${record.previousRecordId ?? record.centreId}` : `beneficiary:${record.id}`,
    draftContextFields: isNew ? ["type"] : [],
  });
  return form;
}
