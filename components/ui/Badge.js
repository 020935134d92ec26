import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";

/** A status word; `tone` is a key of the theme's tones. */
export default function Badge({ label, tone = "neutral", icon, style }) {
  const iconName = icon === undefined && tone === "severe" ? "alert-circle" : icon;
  const color = tone === "neutral" ? "secondaryText" : tone;

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }, style]}>
      {iconName && <Icon name={iconName} size={15} color={color} />}
      <Text variant="small" weight="bold" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1 },
});
