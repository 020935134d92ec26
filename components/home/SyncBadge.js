import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator, StyleSheet } from "react-native";

import { toIndiaDate } from "../../domain/calendar";
import { useSyncState } from "../../hooks/useSyncState";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { colors, radii, shadows, spacing } from "../../theme";
import { formatDate, formatTime } from "../../utils/dateText";
import { joinParts } from "../../utils/text";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

function getStatusIcon({ isOnline, failure, pendingCount, refusedCount, conflictCount }) {
  if (refusedCount > 0 || conflictCount > 0) {
    return { name: "alert-circle", color: "severe" };
  }
  if (!isOnline || failure) {
    return { name: "cloud-offline-outline", color: "moderate" };
  }
  return pendingCount > 0
    ? { name: "cloud-upload-outline", color: "moderate" }
    : { name: "cloud-done-outline", color: "normal" };
}

function formatSyncTime(timestamp, today) {
  const date = toIndiaDate(timestamp);
  return t("home.badge.synced", { time: date === today ? formatTime(timestamp) : formatDate(date, "D MMM") });
}

export default function SyncBadge() {
  const navigation = useNavigation();
  const today = useToday();
  const syncState = useSyncState();
  const { isSyncing, pendingCount, lastSyncedAt } = syncState;
  const reviewCount = syncState.refusedCount + syncState.conflictCount;

  return (
    <Touchable hitSlop={6} onPress={() => navigation.navigate("Sync")} style={styles.badge}>
      {isSyncing ? (
        <ActivityIndicator size={18} color={colors.primary} />
      ) : (
        <Icon size={18} {...getStatusIcon(syncState)} />
      )}
      <Text variant="caption" weight="semibold" style={styles.label}>
        {joinParts(
          t("home.badge.pending", { count: pendingCount }),
          reviewCount > 0 && t("home.badge.toReview", { count: reviewCount }),
          lastSyncedAt && formatSyncTime(lastSyncedAt, today),
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
});
