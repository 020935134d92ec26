import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme";
import Chip from "./Chip";

/** One scrolling line of filter chips that runs to the screen's edges: `options` to choose from, then `children`. */
export default function ChipBar({ options = [], value, onChange, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 2 },
});
