import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { APPEARANCE_BY_SYNC_STATUS } from "../app/syncStatusAppearance";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

/** Who entered a record, and whether it has yet to reach the server. */
export default function Provenance({ authorName, syncStatus }) {
  const appearance = APPEARANCE_BY_SYNC_STATUS[syncStatus];

  return (
    <View style={styles.line}>
      {Boolean(authorName) && (
        <Text variant="small" weight="regular" color="secondaryText" numberOfLines={2}>
          {t("entries.author", { name: authorName })}
        </Text>
      )}
      {appearance && (
        <View style={styles.status}>
          <Icon name={appearance.icon} size={15} color={appearance.tone} />
          <Text variant="small" color={appearance.tone} style={styles.label}>
            {t(`entries.syncStatus.${syncStatus}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
