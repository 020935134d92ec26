import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, radii, spacing } from "../../theme";
import { formatDate } from "../../utils/dateText";
import { preventPartWrapping } from "../../utils/text";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import PictureTile from "../ui/PictureTile";
import Text from "../ui/Text";

const DOT_SIZE = 10;

/** One card on the rail. `children` follow the `summary` and the `badges` (`{ label, tone }`). */
export default function TimelineRow({
  date,
  today,
  appearance,
  title,
  summary,
  badges = [],
  isEnteredInError,
  onPress,
  children,
}) {
  const textStyle = isEnteredInError && styles.strikethrough;
  const year = date.slice(0, 4);

  return (
    <View style={styles.row}>
      <View accessible style={styles.date}>
        <Text variant="label" weight="bold" color="secondaryText" maxFontSizeMultiplier={1.2}>
          {formatDate(date, "D")}
        </Text>
        <Text variant="small" color="secondaryText" align="center" maxFontSizeMultiplier={1.2}>
          {formatDate(date, today.startsWith(year) ? "MMM" : "MMM[\n]YYYY")}
        </Text>
      </View>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.dot, isEnteredInError && styles.inactiveDot]} />
      </View>
      <Card onPress={onPress} style={styles.card}>
        <PictureTile size={40} {...appearance} />
        <View style={styles.text}>
          <Text variant="label" weight="bold" color={isEnteredInError ? "secondaryText" : "text"} style={textStyle}>
            {title}
          </Text>
          {Boolean(summary) && (
            <Text variant="caption" color="secondaryText" numberOfLines={4} style={textStyle}>
              {preventPartWrapping(summary)}
            </Text>
          )}
          {(isEnteredInError ? [{ label: t("entries.enteredInError"), tone: "neutral" }] : badges).map((badge) => (
            <Badge key={badge.label} {...badge} style={styles.badge} />
          ))}
          {children}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  date: { width: 38, alignItems: "center", paddingTop: spacing.md + 2 },
  rail: { width: DOT_SIZE, alignItems: "center", marginLeft: 2, marginRight: spacing.sm },
  line: { flex: 1, width: 2, backgroundColor: colors.inputBorder },
  dot: {
    position: "absolute",
    top: 29,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  inactiveDot: { backgroundColor: colors.inputBorder },
  card: { flex: 1, flexDirection: "row", gap: spacing.sm, marginBottom: spacing.sm, padding: spacing.md },
  text: { flex: 1, justifyContent: "center" },
  strikethrough: { textDecorationLine: "line-through" },
  badge: { marginVertical: 2 },
});
