import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import DateChip from "./DateChip";
import Field from "./Field";
import Text from "./Text";

/** A DateChip beside its label, for a full-screen form whose date is nearly always today. */
export default function DateChipField({ label, error, ...chipProps }) {
  return (
    <Field error={error}>
      <View style={styles.line}>
        <Text variant="label" weight="bold" style={styles.label}>
          {label}
        </Text>
        <DateChip {...chipProps} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
