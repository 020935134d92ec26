import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../theme";

/** One bar divided in proportion to `segments`, each `{ key, value, color }`. A legend beside it carries the numbers. */
export default function StackedBar({ segments }) {
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ key, value, color }) => (
          <View key={key} style={[styles.segment, { flexGrow: value, backgroundColor: color }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 16, flexDirection: "row", gap: 2, overflow: "hidden", borderRadius: radii.pill },
  // One severe case among hundreds must stay visible.
  segment: { flexBasis: 0, minWidth: spacing.xs + 2 },
});
