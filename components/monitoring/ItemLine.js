import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { formatItemLabel } from "../../utils/monitoringText";
import Text from "../ui/Text";

/** A checklist item with its whole label, which a Row would cut after two lines. */
export default function ItemLine({ item, caption, trailing }) {
  return (
    <View accessible style={styles.line}>
      <View style={styles.text}>
        <Text variant="label">{formatItemLabel(item)}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        )}
      </View>
      <View>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
