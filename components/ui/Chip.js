import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** With `role` "radio" or "checkbox" it announces `isSelected`; as a button it opens a picker. */
export default function Chip({ label, icon, trailingIcon, isSelected = false, role = "button", style, ...props }) {
  const color = isSelected ? "inverseText" : "text";

  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={2}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
