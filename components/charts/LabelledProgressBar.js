import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";

/** A progress bar below its `label`, with `trailing` at the label's right. */
export default function LabelledProgressBar({ label, value, total, trailing, style }) {
  return (
    <View style={[styles.progress, style]}>
      <View style={styles.line}>
        <Text variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </Text>
        {trailing}
      </View>
      <ProgressBar label={label} value={value} total={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
