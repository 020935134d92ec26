import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme";
import Button from "./Button";
import Picture from "./Picture";
import Text from "./Text";

/** A picture, one sentence and at most one action. It fills the free space unless `isCompact`. */
export default function EmptyState({
  picture,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact,
  children,
}) {
  const circleSize = isCompact ? 88 : 136;

  return (
    <View style={[styles.state, !isCompact && styles.filling]}>
      <View style={[styles.circle, { width: circleSize, height: circleSize }]}>
        <Picture name={picture} size={circleSize * 0.58} />
      </View>
      <Text role="heading" variant={isCompact ? "subheading" : "title"} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {children}
      {Boolean(actionLabel) && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant={isCompact ? "secondary" : "primary"}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.xl },
  filling: { flexGrow: 1, paddingBottom: spacing.xxl * 2 },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  action: { alignSelf: "stretch", marginTop: spacing.md },
});
