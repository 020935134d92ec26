import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, radii, sizes, spacing, tones } from "../../theme";
import { formatDate, formatDateWithYear } from "../../utils/dateText";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export const APPEARANCE_BY_STATUS = {
  open: { tone: "normal", icon: "checkmark" },
  closed: { tone: "information", icon: "lock-closed" },
  missing: { tone: "moderate", icon: "warning" },
  pending: { tone: "primary", icon: "create-outline" },
  present: { tone: "normal", icon: "checkmark" },
  absent: { tone: "moderate", icon: "close" },
};

/** One day of a MonthGrid. A `status` outside APPEARANCE_BY_STATUS shows only the day number. */
export default function DayCell({ date, status, isSelected, onPress }) {
  const appearance = APPEARANCE_BY_STATUS[status];
  const color = appearance?.tone ?? "secondaryText";
  const label = formatDateWithYear(date);
  const Cell = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, disabled: status === "future" };

  return (
    <Cell
      accessible
      aria-label={appearance ? `${label}: ${t(`dailyWork.calendar.statuses.${status}`)}` : label}
      style={styles.cell}
      {...pressProps}
    >
      <View
        style={[
          styles.tile,
          appearance && { backgroundColor: tones[appearance.tone].background },
          isSelected && styles.selected,
        ]}
      >
        <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
          {formatDate(date, "D")}
        </Text>
        {appearance && <Icon name={appearance.icon} size={14} color={color} />}
      </View>
    </Cell>
  );
}

const styles = StyleSheet.create({
  // The gap between tiles is padding, so that the touch target fills the column.
  cell: { padding: spacing.xs / 2 },
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    paddingTop: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.transparentBackground,
  },
  selected: { borderColor: colors.primary },
});
