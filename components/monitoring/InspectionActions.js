import { useNavigation } from "@react-navigation/native";

import { updateRecord } from "../../database/recordRepository";
import { toIndiaDate } from "../../domain/calendar";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";

/** What a supervisor or administrator can do with a stored inspection. */
export default function InspectionActions({ inspection, centre }) {
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const { id: recordId, centreId, date } = inspection;

  function confirmDeletion() {
    openSheet(ConfirmationSheet, {
      title: t("monitoring.deletion.title"),
      message: t("monitoring.deletion.message", { name: centre.name, date: formatDateWithYear(toIndiaDate(date)) }),
      confirmLabel: t("monitoring.deletion.action"),
      onConfirm: async () => {
        await updateRecord(database, "monitoringRecords", recordId, { deleted: true });
        showSnackbar(t("monitoring.deletion.done"));
        navigation.goBack();
      },
    });
  }

  return (
    <RowGroup>
      <Row
        icon="create-outline"
        title={t("monitoring.correct")}
        onPress={() => navigation.navigate("MonitoringForm", { centreId, recordId })}
      />
      <Row
        icon="time-outline"
        title={t("admin.history.title")}
        onPress={() => navigation.navigate("RecordHistory", { collection: "monitoringRecords", recordId })}
      />
      <Row icon="trash-outline" color="severe" title={t("monitoring.deletion.action")} onPress={confirmDeletion} />
    </RowGroup>
  );
}
