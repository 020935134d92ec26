import InspectionFooter from "../../components/monitoring/InspectionFooter";
import QuestionCard from "../../components/monitoring/QuestionCard";
import PhotoField from "../../components/photos/PhotoField";
import DateChipField from "../../components/ui/DateChipField";
import Deferred from "../../components/ui/Deferred";
import FormContent from "../../components/ui/FormContent";
import ProgressBar from "../../components/ui/ProgressBar";
import Screen from "../../components/ui/Screen";
import TextField from "../../components/ui/TextField";
import { findPreviousInspection, getPreviousAnswers } from "../../domain/inspections";
import { LIMITS } from "../../domain/limits";
import { listUnansweredItems } from "../../domain/monitoringScore";
import { t } from "../../i18n";
import { formatTemplateName } from "../../utils/monitoringText";
import { joinParts } from "../../utils/text";
import { useInspectionForm } from "./useInspectionForm";

const FIRST_SCREEN_ITEM_COUNT = 5;

/** A new inspection on `template`, or the correction of `storedRecord`. `inspections` are the centre's. */
export default function InspectionForm({ centre, template, storedRecord, inspections }) {
  const { form, fields, setAnswer } = useInspectionForm({ centre, template, storedRecord });
  const { items, answers, score } = fields;
  const previousInspection = findPreviousInspection(inspections, fields);
  const previousAnswers = getPreviousAnswers(items, previousInspection);
  const unansweredCount = listUnansweredItems(items, answers).length;
  const answeredCount = items.length - unansweredCount;
  const progressText = t("monitoring.form.progress", { answeredCount, itemCount: items.length });
  const submitLabel = t(storedRecord ? "common.save" : "monitoring.form.submit");

  const renderQuestion = (item) => (
    <QuestionCard
      key={item.key}
      item={item}
      answer={answers[item.key]}
      previousAnswer={previousAnswers[item.key]}
      error={form.getError(`answers.${item.key}`)}
      onChange={(answer) => setAnswer(item.key, answer)}
    />
  );

  return (
    <Screen
      title={formatTemplateName(template)}
      subtitle={joinParts(centre.name, progressText)}
      toolbar={<ProgressBar label={progressText} value={answeredCount} total={items.length} />}
    >
      <FormContent
        form={form}
        footer={
          <InspectionFooter form={form} score={score} unansweredCount={unansweredCount} submitLabel={submitLabel} />
        }
      >
        {items.slice(0, FIRST_SCREEN_ITEM_COUNT).map(renderQuestion)}
        <Deferred>
          {items.slice(FIRST_SCREEN_ITEM_COUNT).map(renderQuestion)}
          <TextField
            multiline
            label={t("monitoring.observations")}
            placeholder={t("monitoring.form.observationsPlaceholder")}
            {...form.getFieldProps("observations")}
          />
          <PhotoField
            label={t("monitoring.photos")}
            maxCount={LIMITS.photoKeys.max}
            {...form.getFieldProps("photoKeys")}
          />
          <DateChipField label={t("monitoring.form.date")} {...form.getFieldProps("date")} />
        </Deferred>
      </FormContent>
    </Screen>
  );
}
