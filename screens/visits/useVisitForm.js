import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { saveVisit } from "../../database/visitRepository";
import { getCurrentTimestamp, getToday, toIndiaDate } from "../../domain/calendar";
import { validateRecord } from "../../domain/validation";
import { buildVisitFields, getInitialVisitValues } from "../../domain/visitForm";
import { suggestNextDueDate } from "../../domain/visitSuggestions";
import { useLocation } from "../../hooks/useLocation";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";

/** Returns `{ form, location, changeDate }` for `formData`, the result of getVisitFormData. */
export function useVisitForm(formData, today) {
  const { beneficiary, isFlagged } = formData;
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const [storedVisit] = useState(formData.storedVisit);
  const [visitId] = useState(() => storedVisit?.id ?? database.createUuid());
  const location = useLocation({ isAutomatic: !storedVisit });

  function buildFields(values) {
    const context = { storedVisit, position: location.position, currentTimestamp: getCurrentTimestamp() };
    return { id: visitId, beneficiaryId: beneficiary.id, ...buildVisitFields(values, context) };
  }

  function announceSave(visit) {
    const isPositionMissing = !storedVisit && visit.lat === null && toIndiaDate(visit.date) === getToday();
    if (isPositionMissing) {
      const reason = t(`location.failures.${location.failure ?? "timedOut"}`);
      showSnackbar(t("location.savedWithout", { reason }), "warning");
    } else {
      showSnackbar(t("visits.form.saved"));
    }
  }

  const form = useValidatedForm({
    initialValues: getInitialVisitValues(formData, today),
    draftKey: `visit:${storedVisit?.id ?? beneficiary.id}`,
    validate: (values) => validateRecord("homeVisits", buildFields(values), { today: getToday(), beneficiary }),
    onSubmit: async (values) => {
      announceSave(await saveVisit(database, buildFields(values), storedVisit));
      navigation.goBack();
    },
  });

  /** A suggested next date follows the visit's date; one that the user chose stays. */
  function changeDate(date) {
    const getSuggestion = (visitDate) => suggestNextDueDate(beneficiary, { date: visitDate, isFlagged });
    if (form.values.nextDueDate === getSuggestion(form.values.date)) {
      form.setValue("nextDueDate", getSuggestion(date));
    }
    form.setValue("date", date);
  }

  return { form, location, changeDate };
}
