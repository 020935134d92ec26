import { useNavigation } from "@react-navigation/native";

import { getUnsyncedItems, UNSYNCED_ITEM_TABLES } from "../../database/syncOverviewRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import { joinParts } from "../../utils/text";
import { useManualSync } from "../sync/useManualSync";
import ConfirmationSheet from "../ui/ConfirmationSheet";

/** The counts are those of countUnsynced. */
export default function SignOutBlockedSheet({ pendingCount, refusedCount, pendingPhotoCount, onClose }) {
  const navigation = useNavigation();
  const syncNow = useManualSync();
  const hasRefusals = useLiveQuery(getUnsyncedItems, null, UNSYNCED_ITEM_TABLES).data?.refusedItems.length > 0;
  const recordCount = pendingCount + refusedCount;

  const action = hasRefusals
    ? { confirmLabel: t("settings.signOut.review"), onConfirm: () => navigation.navigate("SyncQueue") }
    : { confirmLabel: t("sync.syncNow"), confirmIcon: "sync", onConfirm: syncNow };

  return (
    <ConfirmationSheet
      tone="moderate"
      icon="cloud-offline-outline"
      title={joinParts(
        recordCount > 0 && t("settings.signOut.unsyncedRecords", { count: recordCount }),
        pendingPhotoCount > 0 && t("settings.signOut.unsyncedPhotos", { count: pendingPhotoCount }),
      )}
      message={t(hasRefusals ? "settings.signOut.blockedByRefusals" : "settings.signOut.blocked")}
      cancelLabel={t("settings.signOut.stay")}
      onClose={onClose}
      {...action}
    />
  );
}
