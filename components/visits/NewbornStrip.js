import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { radii, spacing, tones } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const APPEARANCE_BY_STATE = {
  done: { tone: "normal", icon: "checkmark-circle" },
  overdue: { tone: "moderate", icon: "alert-circle" },
  today: { tone: "information", icon: "radio-button-on" },
  upcoming: { tone: "neutral", icon: "ellipse-outline" },
  missed: { tone: "severe", icon: "close-circle" },
  cancelled: { tone: "neutral", icon: "remove" },
  notOwed: { tone: "neutral", icon: "remove" },
};

/** The five newborn visits of a family; `strip` is the result of getNewbornStrip. */
export default function NewbornStrip({ strip, style }) {
  return (
    <View style={[styles.strip, style]}>
      {strip.map(({ day, state }) => {
        const { tone, icon } = APPEARANCE_BY_STATE[state];
        const color = tone === "neutral" ? "secondaryText" : tone;
        const label = t("beneficiaries.newborn.day", { day });
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${label}: ${t(`beneficiaries.newborn.states.${state}`)}`}
            style={[styles.day, { backgroundColor: tones[tone].background }]}
          >
            <Icon name={icon} size={14} color={color} />
            <Text variant="small" weight="bold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: "center",
    paddingTop: spacing.xs + 2,
    paddingBottom: spacing.xs,
    borderRadius: radii.small,
  },
});
