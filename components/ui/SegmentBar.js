import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../theme";
import Text from "./Text";
import Touchable from "./Touchable";

export default function SegmentBar({ label, options, value, onChange, style }) {
  // With enlarged text, equal widths would wrap the longest label inside a word.
  const flexBasis = useWindowDimensions().fontScale > 1 ? "auto" : 0;
  const hasSelection = options.some((option) => option.value === value);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selected, !hasSelection && styles.outlined]}
          >
            <Text
              variant="label"
              weight={isSelected ? "bold" : "semibold"}
              color={isSelected ? "text" : "secondaryText"}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.small + spacing.xs,
    backgroundColor: colors.primaryTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 40,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  outlined: { marginHorizontal: 2, paddingHorizontal: 0, borderWidth: 1, borderColor: colors.inputBorder },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
});
