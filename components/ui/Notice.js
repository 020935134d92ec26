import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import TextLink from "./TextLink";

const ICON_BY_TONE = {
  information: "information-circle",
  normal: "checkmark-circle",
  moderate: "warning",
  severe: "alert-circle",
};

/** A tinted message inside a screen or sheet, with an optional action. */
export default function Notice({ tone = "information", icon, title, message, actionLabel, onAction, children }) {
  return (
    <View
      role={tone === "severe" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone]} color={tone} />
      <View style={styles.content}>
        {Boolean(title) && (
          <Text variant="label" weight="bold" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant={title ? "caption" : "body"}>{message}</Text>}
        {children}
        {Boolean(actionLabel) && <TextLink label={actionLabel} onPress={onAction} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md + 2, borderRadius: radii.control },
  content: { flex: 1, gap: spacing.xs },
  action: { alignSelf: "flex-start", marginVertical: -spacing.sm },
});
