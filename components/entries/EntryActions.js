import { View } from "react-native";

import { deleteEntry, setEnteredInError } from "../../database/entryRepository";
import { hasPermission } from "../../domain/permissions";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useSnackbarAction } from "../../hooks/useSnackbarAction";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import { formatEntryTitle } from "../../utils/entryText";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import Divider from "../ui/Divider";
import Row from "../ui/Row";
import EntrySheet, { FIELDS_BY_KIND } from "./EntrySheet";

/** The menu of an entry's sheet; `onClose` closes that sheet. */
export default function EntryActions({ entry, beneficiary, onClose }) {
  const profile = useProfile();
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const names = { title: formatEntryTitle(entry), date: formatDateWithYear(entry.date), name: beneficiary.name };

  const restoration = useSnackbarAction(async () => {
    await setEnteredInError(database, entry.id, false);
    showSnackbar(t("entries.restored"));
    onClose();
  });

  function openCorrection() {
    onClose();
    openSheet(EntrySheet, { beneficiary, originalEntry: entry });
  }

  function confirmChange(textKey, icon, changeEntry) {
    onClose();
    openSheet(ConfirmationSheet, {
      icon,
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, names),
      confirmLabel: t(`${textKey}.action`),
      onConfirm: async () => {
        await changeEntry();
        showSnackbar(t(`${textKey}.done`));
      },
    });
  }

  const confirmErrorMark = () =>
    confirmChange("entries.errorMark", "close-circle-outline", () => setEnteredInError(database, entry.id, true));
  const confirmDeletion = () =>
    confirmChange("entries.deletion", "trash-outline", () => deleteEntry(database, entry.id));

  return (
    <View>
      <Divider />
      {!entry.isEnteredInError && entry.kind in FIELDS_BY_KIND && (
        <Row icon="create-outline" title={t("entries.correct")} onPress={openCorrection} />
      )}
      {entry.isEnteredInError ? (
        <Row icon="arrow-undo-outline" title={t("entries.restore")} onPress={() => restoration.run()} />
      ) : (
        <Row icon="close-circle-outline" title={t("entries.errorMark.action")} onPress={confirmErrorMark} />
      )}
      {hasPermission(profile, "deleteRecords") && (
        <Row icon="trash-outline" color="severe" title={t("entries.deletion.action")} onPress={confirmDeletion} />
      )}
    </View>
  );
}
