import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";

/** How many of `centreCount` centres have been inspected this month. */
export default function InspectionProgress({ centreCount, dueCount }) {
  const inspectedCount = centreCount - dueCount;
  const label = t("monitoring.due.progress", { inspectedCount, centreCount });

  return (
    <View style={styles.progress}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <ProgressBar label={label} value={inspectedCount} total={centreCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.md },
});
