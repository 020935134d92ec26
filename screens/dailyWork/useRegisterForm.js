import isEqual from "lodash/isEqual";
import { useRef, useState } from "react";

import ConfirmationSheet from "../../components/ui/ConfirmationSheet";
import { saveRegister } from "../../database/dailyRegisterRepository";
import { getRegisterValues, toRegisterFields, validateRegisterValues } from "../../domain/dailyRegister";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";

const hasSameContent = (left, right) => isEqual(left && toRegisterFields(left), right && toRegisterFields(right));

/** Returns the `form` of `day`, a result of getRegisterDay, and whether a pull has changed the day since it opened. */
export function useRegisterForm({ centreId, day, onSaved }) {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const [originalRegister] = useState(day.register);
  const isEmptyDayConfirmedRef = useRef(false);
  const { date, children, presentByEntryIds } = day;

  async function submitValues(values) {
    const isNobodyPresent = values.presentChildIds.length === 0 && presentByEntryIds.length === 0;
    if (values.isOpen && children.length > 0 && isNobodyPresent && !isEmptyDayConfirmedRef.current) {
      askAboutEmptyDay();
      return false;
    }
    if (!hasSameContent(values, day.register)) {
      await saveRegister(database, { centreId, date, fields: toRegisterFields(values), originalRegister });
    }
    showSnackbar(t("dailyWork.register.saved"));
    onSaved();
    return true;
  }

  function askAboutEmptyDay() {
    openSheet(ConfirmationSheet, {
      tone: "moderate",
      icon: "people-outline",
      title: t("dailyWork.register.nobodyPresent.title"),
      message: t("dailyWork.register.nobodyPresent.message"),
      confirmLabel: t("dailyWork.register.nobodyPresent.confirm"),
      cancelLabel: t("dailyWork.register.nobodyPresent.cancel"),
      onConfirm: () => {
        isEmptyDayConfirmedRef.current = true;
        return form.submit();
      },
    });
  }

  const form = useValidatedForm({
    initialValues: getRegisterValues(originalRegister, day.previousOpenRegister),
    validate: validateRegisterValues,
    onSubmit: submitValues,
    draftKey: `dailyRegister:${centreId}:${date}`,
  });

  const isChangedElsewhere = ![originalRegister, form.values].some((version) => hasSameContent(version, day.register));
  return { form, isChangedElsewhere };
}
