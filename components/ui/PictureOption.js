import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme";
import Icon from "./Icon";
import Picture from "./Picture";
import Text from "./Text";
import Touchable from "./Touchable";

/** A selectable picture with a label. */
export default function PictureOption({ label, picture, isSelected, role = "radio", style, ...touchableProps }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <Picture name={picture} />
      <Text variant="caption" weight="bold" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={18} color="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  checkmark: { position: "absolute", top: spacing.xs, right: spacing.xs + 1 },
});
