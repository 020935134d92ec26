import { View } from "react-native";

import ConfirmationSheet from "../../components/ui/ConfirmationSheet";
import Row from "../../components/ui/Row";
import { updateRecord } from "../../database/recordRepository";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatCount } from "../../utils/text";

/** `recordCounts` is by collection. With active beneficiaries it only explains why the centre stays. */
export default function DeleteCentreSheet({ centre, activeCount, recordCounts, onDeleted, onClose }) {
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const contents = Object.entries(recordCounts).filter(([, count]) => count > 0);

  async function deleteCentre() {
    await updateRecord(database, "centres", centre.id, { deleted: true });
    showSnackbar(t("centres.deletion.done"));
    onDeleted();
  }

  if (activeCount > 0) {
    return (
      <ConfirmationSheet
        tone="moderate"
        icon="people-outline"
        title={t("centres.deletion.blockedTitle", { name: centre.name })}
        message={t("centres.deletion.blockedMessage", { count: activeCount })}
        cancelLabel={t("common.close")}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmationSheet
      title={t("centres.deletion.title", { name: centre.name })}
      message={t(contents.length > 0 ? "centres.deletion.message" : "centres.deletion.emptyMessage")}
      confirmLabel={t("centres.deletion.action")}
      onConfirm={deleteCentre}
      onClose={onClose}
    >
      <View>
        {contents.map(([collection, count]) => (
          <Row key={collection} title={t(`centres.deletion.contents.${collection}`)} value={formatCount(count)} />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
