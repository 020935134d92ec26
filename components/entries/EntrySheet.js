import { useState } from "react";

import { saveEntry } from "../../database/entryRepository";
import { countCompletedMonths } from "../../domain/calendar";
import { assessGrowthEntry } from "../../domain/growth";
import { validateRecord } from "../../domain/validation";
import { useEntries } from "../../hooks/useEntries";
import { useRecord } from "../../hooks/useRecord";
import { useSheets } from "../../hooks/useSheets";
import { useToast } from "../../hooks/useToast";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatEntryTitle, getEntryAppearance } from "../../utils/entryText";
import { omitInvalidData, toEntryData, toFormData } from "../../utils/entryValues";
import { joinParts } from "../../utils/text";
import GrowthFields from "../growth/GrowthFields";
import ImplausibleSheet from "../growth/ImplausibleSheet";
import DateChip from "../ui/DateChip";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import EducationFields from "./EducationFields";
import HealthFields from "./HealthFields";
import NoteField from "./NoteField";
import NutritionFields from "./NutritionFields";
import PregnancyCheckFields from "./PregnancyCheckFields";

export const FIELDS_BY_KIND = {
  growth: GrowthFields,
  nutrition: NutritionFields,
  health: HealthFields,
  education: EducationFields,
  pregnancyCheck: PregnancyCheckFields,
};

function formatSubtitle(beneficiary, kind, date) {
  const count = countCompletedMonths(beneficiary.dob, date);
  const hasAge = kind === "growth" && beneficiary.type === "child" && count >= 0;
  return joinParts(beneficiary.name, hasAge && t("growth.ageMonths", { count }));
}

/** Adds an entry of `kind`, prefilled with `initialData`, or corrects `originalEntry`. */
export default function EntrySheet({
  beneficiary: openedBeneficiary,
  originalEntry,
  kind = originalEntry.kind,
  initialData = originalEntry?.data,
  onClose,
}) {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showToast } = useToast();
  const today = useToday();
  const beneficiary = useRecord("beneficiaries", openedBeneficiary.id).data ?? openedBeneficiary;
  const entries = useEntries(beneficiary.id);
  const [id] = useState(() => originalEntry?.id ?? database.createUuid());

  function buildEntry(values) {
    return { id, beneficiaryId: beneficiary.id, kind, date: values.date, data: toEntryData(values, beneficiary) };
  }

  async function saveAndClose(entry) {
    await saveEntry(database, entry, { originalRecord: originalEntry });
    showToast(t(originalEntry ? "entries.corrected" : "entries.saved"));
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
  const Fields = FIELDS_BY_KIND[kind];
  const openedEntry = { kind, data: initialData ?? {} };

  return (
    <FormSheet
      form={form}
      title={formatEntryTitle(openedEntry)}
      subtitle={formatSubtitle(beneficiary, kind, form.values.date)}
      {...getEntryAppearance(openedEntry)}
      action={<DateChip minDate={beneficiary.dob} {...form.getFieldProps("date")} />}
      submitLabel={originalEntry && t("entries.saveCorrection")}
      onClose={onClose}
    >
      {form.getError("date") && <Field error={form.getError("date")} />}
      <Fields
        form={form}
        beneficiary={beneficiary}
        entry={omitInvalidData(buildEntry(form.values), validateValues(form.values))}
        entries={entries}
        isNew={!originalEntry}
        canChooseType={!initialData?.type}
      />
      <NoteField isAlwaysOpen={form.values.data.type === "checkUp"} {...form.getFieldProps("data.note")} />
    </FormSheet>
  );
}
