import { HEALTH_TYPES, REFERRAL_FACILITIES, REFERRAL_OUTCOMES, SYMPTOMS } from "../../domain/enums";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";
import ChipField from "../ui/ChipField";
import QueryResult from "../ui/QueryResult";
import DoseFields from "../vaccines/DoseFields";
import EntryTypeField from "./EntryTypeField";

// Nutrition rehabilitation centres admit only children.
const WOMAN_FACILITIES = REFERRAL_FACILITIES.filter((facility) => facility !== "nrc");

export default function HealthFields({ form, beneficiary, entry, entries, canChooseType }) {
  const { type } = form.values.data;

  return (
    <>
      {canChooseType && <EntryTypeField kind="health" types={HEALTH_TYPES} {...form.getFieldProps("data.type")} />}
      {type === "immunization" && (
        <QueryResult query={entries} isInset>
          {(allEntries) => (
            <DoseFields
              form={form}
              beneficiary={beneficiary}
              otherEntries={allEntries.filter(({ id }) => id !== entry.id)}
            />
          )}
        </QueryResult>
      )}
      {type === "illness" && (
        <ChipField
          isMultiple
          label={t("entries.symptoms")}
          options={getEnumOptions("symptom", SYMPTOMS)}
          {...form.getFieldProps("data.symptoms")}
        />
      )}
      {type === "referral" && (
        <>
          <ChipField
            label={t("entries.facility")}
            options={getEnumOptions(
              "referralFacility",
              beneficiary.type === "child" ? REFERRAL_FACILITIES : WOMAN_FACILITIES,
            )}
            {...form.getFieldProps("data.facility")}
          />
          <ChipField
            label={t("entries.outcome")}
            options={getEnumOptions("referralOutcome", REFERRAL_OUTCOMES)}
            {...form.getFieldProps("data.outcome")}
          />
        </>
      )}
    </>
  );
}
