import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "../../theme";
import Icon from "./Icon";

/** The bordered box of an input, with an optional leading icon. */
export default function InputFrame({ icon, isFocused, isInvalid, style, children }) {
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {icon && <Icon name={icon} color={isInvalid ? "severe" : "secondaryText"} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.severe },
});
