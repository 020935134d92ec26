import { useNavigation } from "@react-navigation/native";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { useState } from "react";

import { getInspectionDraftKey, saveInspection } from "../../database/inspectionRepository";
import { getCurrentTimestamp, getToday, toIndiaDate } from "../../domain/calendar";
import { buildInspectionFields, getInitialInspectionValues } from "../../domain/inspections";
import { validateRecord } from "../../domain/validation";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";

/** Returns `{ form, fields, setAnswer }`; `fields` is the record with the current values, timed at the form's opening. */
export function useInspectionForm({ centre, template, storedRecord: openedRecord }) {
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const [storedRecord] = useState(openedRecord);
  const [recordId] = useState(() => storedRecord?.id ?? database.createUuid());
  const [openedAt] = useState(getCurrentTimestamp);
  const identity = { centreId: centre.id, templateId: storedRecord?.templateId ?? template.id };

  const getChecklist = (values) => values.checklist ?? pick(template, "version", "items");

  function buildFields(values, currentTimestamp) {
    const context = { checklist: getChecklist(values), storedRecord, currentTimestamp };
    return { id: recordId, ...identity, ...buildInspectionFields(values, context) };
  }

  function validate(values) {
    const errors = validateRecord("monitoringRecords", buildFields(values, getCurrentTimestamp()), {
      today: getToday(),
    });
    return mapValues(errors, (error, fieldPath) =>
      fieldPath.startsWith("answers.") ? { ...error, message: t("monitoring.form.unanswered") } : error,
    );
  }

  async function submitInspection(values) {
    await saveInspection(database, buildFields(values, getCurrentTimestamp()), storedRecord);
    showSnackbar(t("monitoring.form.saved"));
    if (storedRecord) {
      navigation.goBack();
    } else {
      navigation.replace("MonitoringResult", { recordId });
    }
  }

  const form = useValidatedForm({
    initialValues: getInitialInspectionValues(storedRecord, toIndiaDate(openedAt)),
    draftKey: getInspectionDraftKey({ ...identity, recordId: storedRecord?.id }),
    validate,
    onSubmit: submitInspection,
  });

  // The checklist is kept with the answers, so that a new template version cannot change questions already answered.
  function setAnswer(key, answer) {
    form.setValue("checklist", getChecklist(form.values));
    form.setValue("answers", { ...form.values.answers, [key]: answer });
  }

  return { form, fields: { ...buildFields(form.values, openedAt), updatedAt: openedAt }, setAnswer };
}
