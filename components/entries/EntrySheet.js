import { countCompletedMonths } from "../../domain/calendar";
import { useEntries } from "../../hooks/useEntries";
import { useRecord } from "../../hooks/useRecord";
import { t } from "../../i18n";
import { formatEntryTitle, getEntryAppearance } from "../../utils/entryText";
import { joinParts } from "../../utils/text";
import GrowthFields from "../growth/GrowthFields";
import DateChip from "../ui/DateChip";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import EducationFields from "./EducationFields";
import HealthFields from "./HealthFields";
import NoteField from "./NoteField";
import NutritionFields from "./NutritionFields";
import PregnancyCheckFields from "./PregnancyCheckFields";
import { useEntryForm } from "./useEntryForm";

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
export default function EntrySheet({ beneficiary: openedBeneficiary, originalEntry, onClose, ...newEntry }) {
  const kind = originalEntry?.kind ?? newEntry.kind;
  const initialData = originalEntry?.data ?? newEntry.initialData;
  const beneficiary = useRecord("beneficiaries", openedBeneficiary.id).data ?? openedBeneficiary;
  const entries = useEntries(beneficiary.id);
  const { form, entry } = useEntryForm({ beneficiary, kind, initialData, originalEntry, onClose });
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
        entry={entry}
        entries={entries}
        isNew={!originalEntry}
        canChooseType={!initialData?.type}
      />
      <NoteField isAlwaysOpen={form.values.data.type === "checkUp"} {...form.getFieldProps("data.note")} />
    </FormSheet>
  );
}
