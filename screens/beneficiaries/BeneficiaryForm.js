import { useState } from "react";

import BirthField from "../../components/beneficiaries/BirthField";
import MotherField from "../../components/beneficiaries/MotherField";
import OptionalFields from "../../components/beneficiaries/OptionalFields";
import PregnancyFields from "../../components/beneficiaries/PregnancyFields";
import TypeField from "../../components/beneficiaries/TypeField";
import PhotoField from "../../components/photos/PhotoField";
import FormContent from "../../components/ui/FormContent";
import Notice from "../../components/ui/Notice";
import SegmentedField from "../../components/ui/SegmentedField";
import TextField from "../../components/ui/TextField";
import { hasDeliveryField } from "../../domain/beneficiaryForm";
import { SEXES } from "../../domain/enums";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";
import { useBeneficiaryForm } from "./useBeneficiaryForm";

/** Edits `initialRecord`, or registers it if it was never stored. `beneficiaries` are those of its centre. */
export default function BeneficiaryForm({ initialRecord, beneficiaries, today }) {
  // A pull may change the stored record meanwhile; the form compares its values with the version that it opened.
  const [record] = useState(initialRecord);
  const form = useBeneficiaryForm({ record, beneficiaries, today });
  const { type } = form.values;
  const isNew = !record.updatedAt;

  return (
    <FormContent form={form}>
      {isNew && !record.previousRecordId && <TypeField form={form} />}
      {isNew && record.previousRecordId && <Notice message={t("beneficiaries.form.linkedRecord")} />}
      <TextField
        label={t("beneficiaries.fields.name")}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getFieldProps("name")}
      />
      <BirthField form={form} today={today} />
      {type === "child" ? (
        <>
          <SegmentedField
            label={t("beneficiaries.fields.sex")}
            options={getEnumOptions("sex", SEXES)}
            {...form.getFieldProps("sex")}
          />
          <MotherField form={form} beneficiaries={beneficiaries} today={today} />
        </>
      ) : (
        <PregnancyFields form={form} hasDelivery={hasDeliveryField(type, record)} isNew={isNew} today={today} />
      )}
      <TextField
        label={t("beneficiaries.fields.phone")}
        icon="call-outline"
        inputMode="tel"
        placeholder={t("common.optional")}
        {...form.getFieldProps("phone")}
      />
      <PhotoField label={t("beneficiaries.fields.photo")} {...form.getFieldProps("photoKeys")} />
      <OptionalFields form={form} />
    </FormContent>
  );
}
