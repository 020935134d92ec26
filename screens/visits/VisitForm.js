import union from "lodash/union";

import PhotoField from "../../components/photos/PhotoField";
import ChipField from "../../components/ui/ChipField";
import DateChipField from "../../components/ui/DateChipField";
import FormContent from "../../components/ui/FormContent";
import TextField from "../../components/ui/TextField";
import NextVisitField from "../../components/visits/NextVisitField";
import VisitBriefing from "../../components/visits/VisitBriefing";
import VisitLocationNotice from "../../components/visits/VisitLocationNotice";
import { LIMITS } from "../../domain/limits";
import { getTypeOn } from "../../domain/statusChanges";
import { listCounsellingTopics, listVisitPurposes } from "../../domain/visitSuggestions";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";
import { useVisitForm } from "./useVisitForm";

export default function VisitForm({ formData, today }) {
  const { beneficiary, storedVisit } = formData;
  const { form, location, changeDate } = useVisitForm(formData, today);
  const { date, purpose, counselling } = form.values;
  // A selected value remains an option when another date puts the person in another stage.
  const purposes = union(listVisitPurposes(beneficiary, date), [purpose]);
  const topics = union(listCounsellingTopics(beneficiary, date), counselling);

  return (
    <FormContent form={form} submitLabel={t("visits.form.save")}>
      <VisitBriefing {...formData} today={today} />
      <DateChipField
        label={t("visits.form.date")}
        minDate={beneficiary.dob}
        {...form.getFieldProps("date")}
        onChange={changeDate}
      />
      <ChipField
        label={t("visits.purpose")}
        options={getEnumOptions("visitPurpose", purposes)}
        {...form.getFieldProps("purpose")}
      />
      <TextField
        multiline
        label={t("visits.findings")}
        placeholder={t("visits.form.findingsPlaceholder")}
        {...form.getFieldProps("findings")}
      />
      <ChipField
        isMultiple
        label={t("visits.counselling")}
        options={getEnumOptions("counsellingTopic", topics)}
        {...form.getFieldProps("counselling")}
      />
      <NextVisitField
        visitDate={date}
        isPregnant={getTypeOn(beneficiary, date) === "pregnant"}
        {...form.getFieldProps("nextDueDate")}
      />
      <PhotoField label={t("visits.photos")} maxCount={LIMITS.photoKeys.max} {...form.getFieldProps("photoKeys")} />
      {!storedVisit && <VisitLocationNotice location={location} isToday={date === today} />}
    </FormContent>
  );
}
