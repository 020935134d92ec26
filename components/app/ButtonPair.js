import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme";

/** Two buttons of equal width. With enlarged text each is as wide as its label needs, and they stack on overflow. */
export default function ButtonPair({ children }) {
  const flexBasis = useWindowDimensions().fontScale > 1 ? "auto" : 0;

  return (
    <View style={styles.pair}>
      {Children.map(children, (button) => (
        <View style={[styles.cell, { flexBasis }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
