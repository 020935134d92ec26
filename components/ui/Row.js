import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { preventPartWrapping } from "../../utils/text";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * One line of a list. `leading` and `trailing` are decorative elements; `action` is a separate control beside the row.
 * A pressable row without `trailing` or `action` shows a chevron.
 */
export default function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  action,
  color,
  canTruncateSubtitle = true,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={[styles.row, styles.content]} {...props}>
        {icon ? <Icon name={icon} color={color ?? "primary"} /> : leading}
        <View style={styles.text}>
          <Text variant="label" weight="bold" color={color} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondaryText" numberOfLines={canTruncateSubtitle ? 3 : undefined}>
              {typeof subtitle === "string" ? preventPartWrapping(subtitle) : subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="secondaryText" align="right" style={styles.trailing}>
            {value}
          </Text>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {onPress && !trailing && !action && <Icon name="chevron-forward" size={20} color="secondaryText" />}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: { flex: 1, minHeight: sizes.control, paddingVertical: spacing.sm + 2 },
  text: { flex: 1 },
  trailing: { maxWidth: "50%" },
});
