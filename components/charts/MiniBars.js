import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, spacing } from "../../theme";

const HEIGHT = 28;

/** A decorative row of bars, one for each of `percentages`, the last one emphasized. Null draws a baseline. */
export default function MiniBars({ percentages, isLoading }) {
  if (isLoading) {
    return <View role="progressbar" aria-label={t("common.loading")} style={styles.skeleton} />;
  }
  return (
    <View aria-hidden style={styles.bars}>
      {percentages.map((percentage, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: (HEIGHT * (percentage ?? 0)) / 100 },
            index === percentages.length - 1 && percentage !== null && styles.lastBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: HEIGHT, borderRadius: spacing.xs, backgroundColor: colors.background },
  bars: { height: HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  bar: { flex: 1, minHeight: 3, borderRadius: spacing.xs, backgroundColor: colors.primaryTint },
  lastBar: { backgroundColor: colors.primary },
});
