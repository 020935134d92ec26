import { StyleSheet, View } from "react-native";

import { countClassified } from "../../domain/summary/rates";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatFigureName } from "../../utils/reportText";
import { formatCount } from "../../utils/text";
import LegendDot from "../charts/LegendDot";
import RingChart from "../charts/RingChart";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import { COLOR_BY_RESULT } from "./resultColors";

const RESULTS = ["normal", "moderate", "severe", "notMeasured"];
// From this count on, the number needs a smaller size to fit inside the ring.
const LARGE_COUNT = 10_000;

/** The children of the MUAC age range by nutrition status. `results` is `figures.muac`. */
export default function NutritionCard({ results, onPress }) {
  const measuredCount = countClassified(results);
  const childCount = measuredCount + results.notMeasured;
  const slices = RESULTS.map((result) => ({
    label: formatFigureName(`muac.${result}`),
    value: results[result],
    color: COLOR_BY_RESULT[result],
  }));

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="subheading">{t("reports.overview.nutrition")}</Text>
          <Text variant="caption" color="secondaryText">
            {t("reports.overview.muacRange")}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="secondaryText" />
      </View>
      {childCount === 0 ? (
        <Text color="secondaryText">{t("reports.overview.noChildren")}</Text>
      ) : (
        <View style={styles.body}>
          <RingChart slices={slices}>
            <Text variant={measuredCount < LARGE_COUNT ? "heading" : "label"} weight="bold" maxFontSizeMultiplier={1.1}>
              {formatCount(measuredCount)}
            </Text>
            <Text variant="small" weight="regular" color="secondaryText" maxFontSizeMultiplier={1.1}>
              {t("reports.ofTotal", { total: formatCount(childCount) })}
            </Text>
          </RingChart>
          <View style={styles.legend}>
            {slices.map(({ label, value, color }) => (
              <View key={label} style={styles.legendRow}>
                <LegendDot color={color} />
                <Text variant="caption" style={styles.legendLabel}>
                  {label}
                </Text>
                <Text variant="label" weight="bold">
                  {formatCount(value)}
                </Text>
              </View>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  // The legend wraps below the ring when enlarged text or long numbers do not fit beside it.
  body: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginLeft: -spacing.xs,
  },
  legend: { flexGrow: 1, gap: spacing.sm },
  legendRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
  legendLabel: { flexGrow: 1 },
});
