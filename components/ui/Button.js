import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";

import { buttonGradient, colors, radii, shadows, sizes, spacing, tones } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { color: "inverseText", surface: { backgroundColor: colors.primary, boxShadow: shadows.button } },
  secondary: { color: "primary", surface: { backgroundColor: colors.primaryTint } },
  neutral: { color: "text", surface: { backgroundColor: colors.background } },
  danger: { color: "inverseText", surface: { backgroundColor: colors.severe } },
  dangerSecondary: { color: "severe", surface: { backgroundColor: tones.severe.background } },
  text: { color: "primary", surface: null },
};

export default function Button({ label, icon, variant = "primary", isCompact, isLoading, disabled, style, ...props }) {
  const { color, surface } = VARIANTS[variant];
  const isSmall = isCompact || variant === "text";

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isSmall && styles.small, surface, style]}
      {...props}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={buttonGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.gradient, isSmall && styles.small]}
        />
      )}
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant={isSmall ? "label" : "subheading"} weight="bold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.small },
  gradient: { position: "absolute", inset: 0, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
