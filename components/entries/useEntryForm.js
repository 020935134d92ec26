import { useState } from "react";

import { saveEntry } from "../../database/entryRepository";
import { assessGrowthEntry } from "../../domain/growth";
import { validateRecord } from "../../domain/validation";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { omitInvalidData, toEntryData, toFormData } from "../../utils/entryValues";
import ImplausibleSheet from "../growth/ImplausibleSheet";

/** Returns the `form` of a new entry or of a correction of `originalEntry`, and the `entry` that its valid values make. */
export function useEntryForm({ beneficiary, kind, initialData, originalEntry, onClose }) {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const today = useToday();
  const [id] = useState(() => originalEntry?.id ?? database.createUuid());

  function buildEntry(values) {
    return { id, beneficiaryId: beneficiary.id, kind, date: values.date, data: toEntryData(values, beneficiary) };
  }

  async function saveAndClose(entry) {
    await saveEntry(database, entry, { originalRecord: originalEntry });
    showSnackbar(t(originalEntry ? "entries.corrected" : "entries.saved"));
    onClose();
  }

  async function submitValues(values) {
    if (originalEntry && !form.isDirty) {
      return onClose();
    }
    const entry = buildEntry(values);
    const implausibleScores = kind === "growth" ? assessGrowthEntry(entry, beneficiary).implausibleScores : [];
    if (implausibleScores.length > 0) {
      openSheet(ImplausibleSheet, { implausibleScores, onConfirm: () => saveAndClose(entry) });
      return false;
    }
    return saveAndClose(entry);
  }

  const validateValues = (values) => validateRecord("entries", buildEntry(values), { today, beneficiary });
  const form = useValidatedForm({
    initialValues: { date: originalEntry?.date ?? today, data: toFormData(kind, initialData) },
    validate: validateValues,
    onSubmit: submitValues,
  });

  return { form, entry: omitInvalidData(buildEntry(form.values), validateValues(form.values)) };
}
