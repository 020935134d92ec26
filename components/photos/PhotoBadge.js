import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, radii, spacing } from "../../theme";
import { APPEARANCE_BY_SYNC_STATUS } from "../app/syncStatusAppearance";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";

const APPEARANCE_BY_STATUS = {
  ...APPEARANCE_BY_SYNC_STATUS,
  loading: { icon: "cloud-download-outline", tone: "information" },
  notOnServer: { icon: "time-outline", tone: "information" },
  offline: { icon: "cloud-offline-outline", tone: "information" },
  failed: { icon: "refresh", tone: "moderate" },
};

/** The upload or download state in a photo's corner: an icon, with words if `hasLabel`. */
export default function PhotoBadge({ status, hasLabel }) {
  const appearance = APPEARANCE_BY_STATUS[status];
  if (!appearance) {
    return null;
  }

  const label = t(`photos.status.${status}`);
  if (hasLabel) {
    return <Badge label={label} {...appearance} style={styles.badge} />;
  }
  return (
    <View role="img" aria-label={label} style={styles.dot}>
      <Icon name={appearance.icon} size={14} color={appearance.tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", left: spacing.sm, bottom: spacing.sm, maxWidth: "94%" },
  dot: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
