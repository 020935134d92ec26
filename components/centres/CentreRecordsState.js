import { ActivityIndicator, StyleSheet } from "react-native";

import { useSyncState } from "../../hooks/useSyncState";
import { t } from "../../i18n";
import { colors, spacing } from "../../theme";
import { formatDownloadProgress } from "../../utils/centreText";
import EmptyState from "../ui/EmptyState";
import Skeleton from "../ui/Skeleton";
import StatusState from "../ui/StatusState";

/** Every status of useCentreRecords but "ready". */
export default function CentreRecordsState({ status, retry, isCompact }) {
  const recordCount = useSyncState((state) => (state.isSyncing ? state.downloadedRecordCount : 0));

  if (status === "loading") {
    return <Skeleton rowCount={isCompact ? 1 : 4} style={!isCompact && styles.skeleton} />;
  }
  if (status === "downloading") {
    const message = formatDownloadProgress(recordCount);
    return (
      <EmptyState picture="antenna" title={t("centres.download.title")} message={message} isCompact={isCompact}>
        <ActivityIndicator color={colors.primary} />
      </EmptyState>
    );
  }
  if (status === "offline") {
    return (
      <StatusState status={status} message={t("centres.download.offline")} onRetry={retry} isCompact={isCompact} />
    );
  }
  return <StatusState status={status} onRetry={status === "error" ? retry : undefined} isCompact={isCompact} />;
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: spacing.lg },
});
