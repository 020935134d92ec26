import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import CentreRow from "../centres/CentreRow";
import LabelledProgressBar from "../charts/LabelledProgressBar";
import Text from "../ui/Text";

/** A centre with the share of its children measured this month. */
export default function AssignedCentreRow({
  centre,
  counts: { activeCount, countsByType, measuredChildCount },
  onPress,
}) {
  return (
    <View>
      <CentreRow centre={centre} subtitle={t("centres.beneficiaryCount", { count: activeCount })} onPress={onPress} />
      {countsByType.child > 0 && (
        <LabelledProgressBar
          label={t("centres.home.measured")}
          value={measuredChildCount}
          total={countsByType.child}
          trailing={<Text variant="caption" weight="bold">{`${measuredChildCount} / ${countsByType.child}`}</Text>}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: 0, paddingBottom: spacing.md },
});
