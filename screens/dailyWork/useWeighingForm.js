import ImplausibleSheet from "../../components/growth/ImplausibleSheet";
import { saveEntry } from "../../database/entryRepository";
import { assessGrowthEntry } from "../../domain/growth";
import { assessRisk } from "../../domain/risk";
import { validateRecord } from "../../domain/validation";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { omitInvalidData, toEntryData, toFormData } from "../../utils/entryValues";

/** Returns the `form`, which empties itself after each saved child, and the valid part of its values as `entry`. */
export function useWeighingForm({ child, date, onSaved }) {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const today = useToday();

  function buildEntry({ data }) {
    return { beneficiaryId: child.id, kind: "growth", date, data: toEntryData({ date, data }, child) };
  }

  const validateValues = (values) => validateRecord("entries", buildEntry(values), { today, beneficiary: child });

  async function saveChild(entry) {
    const savedEntry = await saveEntry(database, entry);
    if (assessRisk(child, [savedEntry], date).flags.length > 0) {
      showSnackbar(t("dailyWork.weighing.savedSevere", { name: child.name }), "warning");
    } else {
      showSnackbar(t("dailyWork.weighing.saved", { name: child.name }));
    }
    onSaved();
  }

  async function submitValues(values) {
    const entry = buildEntry(values);
    const { implausibleScores } = assessGrowthEntry(entry, child);
    if (implausibleScores.length === 0) {
      return saveChild(entry);
    }
    openSheet(ImplausibleSheet, { implausibleScores, onConfirm: () => saveChild(entry).then(form.discardChanges) });
    return false;
  }

  const form = useValidatedForm({
    initialValues: { data: toFormData("growth") },
    validate: validateValues,
    onSubmit: submitValues,
    isRepeatable: true,
  });

  return { form, entry: omitInvalidData(buildEntry(form.values), validateValues(form.values)) };
}
