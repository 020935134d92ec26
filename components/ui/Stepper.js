import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import IconButton from "./IconButton";
import Text from "./Text";

/** Minus and plus buttons around a number; `label` names it for screen readers. */
export default function Stepper({ label, value, onChange, min, max, step = 1 }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tinted"
        label={t("common.decrease", { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="tinted"
        label={t("common.increase", { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 40 },
});
