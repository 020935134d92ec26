import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Card from "../ui/Card";
import Text from "../ui/Text";

// At 320 dp, larger text would wrap inside a word or a number.
const MAX_CARD_FONT_SCALE = 1.15;

/** A half-width card with one number. Without a `value` only the `detail` shows. `children` is a small chart. */
export default function StatCard({ label, value, detail, color, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
        {label}
      </Text>
      <View style={styles.figure}>
        {Boolean(value) && (
          <Text variant="title" color={color} maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
            {value}
          </Text>
        )}
        {Boolean(detail) && (
          <Text variant={value ? "caption" : "label"} color="secondaryText" style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  figure: { flexGrow: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  detail: { flexShrink: 1 },
});
