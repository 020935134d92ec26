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

/** One day of a MonthGrid. A `status` outside APPEARANCE_BY_STATUS shows the bare number. */
export default function DayCell({ date, status, isSelected, onPress }) {
  const appearance = APPEARANCE_BY_STATUS[status];
  const color = appearance?.tone ?? "secondaryText";
  const label = formatDateWithYear(date);
  const Cell = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, disabled: status === "future", hitSlop: spacing.xs / 2 };

  return (
    <Cell
      accessible
      aria-label={appearance ? `${label}: ${t(`dailyWork.calendar.statuses.${status}`)}` : label}
      style={[
        styles.cell,
        appearance && { backgroundColor: tones[appearance.tone].background },
        isSelected && styles.selected,
      ]}
      {...pressProps}
    >
      <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
        {formatDate(date, "D")}
      </Text>
      {appearance && <Icon name={appearance.icon} size={14} color={color} />}
    </Cell>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.transparentBackground,
  },
  selected: { borderColor: colors.primary },
});
