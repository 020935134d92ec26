import { useNavigation } from "@react-navigation/native";

import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import { getCentreCounts } from "../../database/centreCountRepository";
import { countCentreRecords } from "../../database/centreRepository";
import { hasPermission } from "../../domain/permissions";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useSnackbarAction } from "../../hooks/useSnackbarAction";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import DeleteCentreSheet from "./DeleteCentreSheet";

/** History and deletion. Deleting needs `hasRecords`, since the confirmation counts what the centre holds. */
export default function CentreManagementRows({ centre, hasRecords }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();

  async function confirmDeletion() {
    if (!hasRecords) {
      showSnackbar(t("centres.download.offline"), "warning");
      return;
    }
    const { activeCount } = (await getCentreCounts(database, { centreIds: [centre.id], today })).get(centre.id);
    const recordCounts = await countCentreRecords(database, centre.id);
    openSheet(DeleteCentreSheet, { centre, activeCount, recordCounts, onDeleted: () => navigation.goBack() });
  }

  const deletion = useSnackbarAction(confirmDeletion);
  const canViewHistory = hasPermission(profile, "viewHistory");
  const canDelete = hasPermission(profile, "deleteRecords");
  const openHistory = () => navigation.navigate("RecordHistory", { collection: "centres", recordId: centre.id });

  if (!canViewHistory && !canDelete) {
    return null;
  }
  return (
    <RowGroup>
      {canViewHistory && <Row icon="time-outline" title={t("centres.detail.history")} onPress={openHistory} />}
      {canDelete && (
        <Row icon="trash-outline" color="severe" title={t("centres.deletion.action")} onPress={() => deletion.run()} />
      )}
    </RowGroup>
  );
}
