import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../theme";
import Touchable from "./Touchable";

export default function Card({ onPress, style, ...viewProps }) {
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
