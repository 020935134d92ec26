import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/useAction";
import { useSessionState } from "../../hooks/useSession";
import { useSyncState } from "../../hooks/useSyncState";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatTimestamp } from "../../utils/dateText";
import { joinLines } from "../../utils/text";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import { useManualSync } from "./useManualSync";

const WAITING_TILE = { icon: "cloud-upload-outline", iconColor: "moderate", tint: "yellow" };
const REFUSED_TILE = { icon: "alert-circle-outline", iconColor: "severe", tint: "red" };
const OFFLINE_TILE = { icon: "cloud-offline-outline", iconColor: "moderate", tint: "yellow" };
const SYNCED_TILE = { icon: "cloud-done-outline", iconColor: "normal", tint: "green" };

function describeStatus({ pendingCount, pendingPhotoCount, refusedCount }, failure) {
  if (pendingCount > 0) return { title: t("sync.status.pending", { count: pendingCount }), tile: WAITING_TILE };
  if (refusedCount > 0) return { title: t("sync.status.refused", { count: refusedCount }), tile: REFUSED_TILE };
  if (pendingPhotoCount > 0)
    return { title: t("sync.status.photos", { count: pendingPhotoCount }), tile: WAITING_TILE };
  if (failure) return { title: t("sync.status.nothingWaiting"), tile: OFFLINE_TILE };
  return { title: t("sync.synced"), tile: SYNCED_TILE };
}

export default function SyncStatusCard() {
  const navigation = useNavigation();
  const { needsPassword } = useSessionState();
  const manualSync = useAction(useManualSync());
  const today = useToday();
  const syncState = useSyncState();
  const { pendingCount, refusedCount, pendingPhotoCount, lastSyncedAt } = syncState;
  const failure = syncState.isOnline ? syncState.failure : "offline";
  const recordCount = pendingCount + refusedCount;
  const hasUnsyncedItems = recordCount + pendingPhotoCount > 0;
  const { title, tile } = describeStatus(syncState, failure);

  return (
    <Card style={styles.card}>
      <Row
        leading={<PictureTile {...tile} />}
        title={title}
        subtitle={joinLines(
          recordCount > 0 && pendingPhotoCount > 0 && t("sync.status.photos", { count: pendingPhotoCount }),
          hasUnsyncedItems && t("sync.status.safe"),
          lastSyncedAt && t("sync.status.lastSync", { time: formatTimestamp(lastSyncedAt, today) }),
        )}
        onPress={hasUnsyncedItems ? () => navigation.navigate("SyncQueue") : undefined}
      />
      {failure && !needsPassword && <Notice tone="moderate" message={t(`sync.failures.${failure}`)} />}
      <Button label={t("sync.syncNow")} icon="sync" isLoading={manualSync.isRunning} onPress={() => manualSync.run()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, gap: spacing.sm },
});
