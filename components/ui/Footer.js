import { StyleSheet, View } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset";
import { colors, spacing } from "../../theme";

/** The fixed area for a screen's main actions; the last child of Screen. */
export default function Footer({ children }) {
  const bottomInset = useBottomInset();
  return <View style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
});
