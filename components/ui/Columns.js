import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

/** Lays its children side by side at equal widths. */
export default function Columns({ gap = spacing.md, style, children }) {
  return (
    <View style={[styles.row, { gap }, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1, minWidth: 0 },
});
