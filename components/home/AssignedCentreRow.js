import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import CentreRow from "../centres/CentreRow";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";

/** A centre with the share of its children measured this month. */
export default function AssignedCentreRow({
  centre,
  counts: { activeCount, countsByType, measuredChildCount },
  onPress,
}) {
  const label = t("centres.home.measured");

  return (
    <View>
      <CentreRow centre={centre} subtitle={t("centres.beneficiaryCount", { count: activeCount })} onPress={onPress} />
      {countsByType.child > 0 && (
        <View style={styles.progress}>
          <View style={styles.line}>
            <Text variant="caption" color="secondaryText" style={styles.label}>
              {label}
            </Text>
            <Text variant="caption" weight="bold">{`${measuredChildCount} / ${countsByType.child}`}</Text>
          </View>
          <ProgressBar label={label} value={measuredChildCount} total={countsByType.child} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.md },
  line: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
});
