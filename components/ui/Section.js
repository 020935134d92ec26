import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Text from "./Text";
import TextLink from "./TextLink";

/** A heading with an optional `note` or action at its right, above `children`. */
export default function Section({ title, note, actionLabel, onAction, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {Boolean(note) && (
          <Text variant="label" color="primary">
            {note}
          </Text>
        )}
        {Boolean(actionLabel) && (
          <TextLink label={actionLabel} aria-label={`${actionLabel}: ${title}`} onPress={onAction} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm + 2, marginTop: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
