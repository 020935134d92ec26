import { useNavigation } from "@react-navigation/native";

import { updateRecord } from "../../database/recordRepository";
import { toIndiaDate } from "../../domain/calendar";
import { hasPermission } from "../../domain/permissions";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useSnackbarAction } from "../../hooks/useSnackbarAction";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";

export default function VisitActions({ visit, beneficiary }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const names = { name: beneficiary.name, date: formatDateWithYear(toIndiaDate(visit.date)) };

  async function updateVisit(fields, message) {
    await updateRecord(database, "homeVisits", visit.id, fields);
    showSnackbar(message);
  }

  const restoration = useSnackbarAction(() => updateVisit({ isEnteredInError: false }, t("visits.restored")));

  function confirmErrorMark() {
    openSheet(ConfirmationSheet, {
      icon: "close-circle-outline",
      title: t("visits.errorMarkTitle"),
      message: t("visits.errorMarkMessage", names),
      confirmLabel: t("entries.errorMark.action"),
      onConfirm: () => updateVisit({ isEnteredInError: true }, t("visits.errorMarkDone")),
    });
  }

  function confirmDeletion() {
    openSheet(ConfirmationSheet, {
      title: t("visits.deletion.title"),
      message: t("visits.deletion.message", names),
      confirmLabel: t("visits.deletion.action"),
      onConfirm: async () => {
        await updateVisit({ deleted: true }, t("visits.deletion.done"));
        navigation.goBack();
      },
    });
  }

  const openCorrection = () => navigation.navigate("VisitForm", { beneficiaryId: beneficiary.id, visitId: visit.id });
  const openHistory = () => navigation.navigate("RecordHistory", { collection: "homeVisits", recordId: visit.id });

  return (
    <RowGroup>
      {!visit.isEnteredInError && <Row icon="create-outline" title={t("visits.correct")} onPress={openCorrection} />}
      {visit.isEnteredInError ? (
        <Row icon="arrow-undo-outline" title={t("visits.restore")} onPress={() => restoration.run()} />
      ) : (
        <Row icon="close-circle-outline" title={t("entries.errorMark.action")} onPress={confirmErrorMark} />
      )}
      {hasPermission(profile, "viewHistory") && (
        <Row icon="time-outline" title={t("admin.history.title")} onPress={openHistory} />
      )}
      {hasPermission(profile, "deleteRecords") && (
        <Row icon="trash-outline" color="severe" title={t("visits.deletion.action")} onPress={confirmDeletion} />
      )}
    </RowGroup>
  );
}
