import { StyleSheet } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import LabelledProgressBar from "../charts/LabelledProgressBar";

/** How many of `centreCount` centres have been inspected this month. */
export default function InspectionProgress({ centreCount, dueCount }) {
  const inspectedCount = centreCount - dueCount;
  const label = t("monitoring.due.progress", { inspectedCount, centreCount });
  return <LabelledProgressBar label={label} value={inspectedCount} total={centreCount} style={styles.progress} />;
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.md },
});
