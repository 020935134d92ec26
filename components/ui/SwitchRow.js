import { StyleSheet, Switch, View } from "react-native";

import { colors } from "../../theme";
import Row from "./Row";

/** A row that toggles a boolean when any part of it is tapped. */
export default function SwitchRow({ label, hint, value, onChange, leading }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      leading={leading}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.primary, false: colors.inputBorder }}
            thumbColor={colors.card}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
