import { StyleSheet, View } from "react-native";

import { NUTRITION_STATUSES } from "../../domain/enums";
import { getWeightTrend } from "../../domain/growthHistory";
import { GROWTH_INDICATORS } from "../../domain/growthResults";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { BAND_OPACITY_BY_STATUS, CHART_COLOR_BY_STATUS } from "../../theme/chartColors";
import { formatBriefDate } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { listChartPoints } from "../../utils/growthChart";
import { formatTrendDate, formatWithUnit } from "../../utils/growthText";
import { joinParts } from "../../utils/text";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import OptionSheet from "../ui/OptionSheet";
import Text from "../ui/Text";
import WhoBandChart from "./WhoBandChart";

function formatLatestPoint({ x, y, date }, indicator, entries, today) {
  const dateText = formatBriefDate(date, today);
  if (indicator === "weightForHeight") {
    return joinParts(formatWithUnit(y, "kg"), formatWithUnit(x, "cm"), dateText);
  }
  if (indicator !== "weightForAge") {
    return joinParts(formatWithUnit(y, "cm"), dateText);
  }
  const trend = getWeightTrend(entries);
  const trendText =
    trend &&
    t(`growth.trend.${trend.direction}`, {
      change: formatWithUnit(Math.abs(trend.changeKg), "kg"),
      date: formatTrendDate(trend, today),
    });
  return joinParts(formatWithUnit(y, "kg"), trendText ?? dateText);
}

export default function GrowthChartCard({ child, entries, indicator, today, onIndicatorChange }) {
  const { openSheet } = useSheets();
  const series = listChartPoints(child, entries, indicator);
  const title = t(`growth.charts.${indicator}`);
  const subtitle =
    series.length > 0 ? formatLatestPoint(series.at(-1), indicator, entries, today) : t(`growth.noPoints.${indicator}`);

  function chooseChart() {
    openSheet(OptionSheet, {
      title: t("growth.chooseChart"),
      options: GROWTH_INDICATORS.map((option) => ({
        value: option.indicator,
        label: t(`growth.charts.${option.indicator}`),
      })),
      value: indicator,
      onSelect: onIndicatorChange,
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        </View>
        <IconButton variant="tinted" icon="swap-horizontal" label={t("growth.chooseChart")} onPress={chooseChart} />
      </View>
      {series.length > 0 && (
        <>
          <WhoBandChart child={child} series={series} indicator={indicator} label={joinParts(title, subtitle)} />
          <View aria-hidden style={styles.legend}>
            {NUTRITION_STATUSES.map((status) => (
              <View key={status} style={styles.legendItem}>
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: CHART_COLOR_BY_STATUS[status], opacity: BAND_OPACITY_BY_STATUS[status] * 1.5 },
                  ]}
                />
                <Text variant="small" weight="regular" color="secondaryText">
                  {formatEnum("nutritionStatus", status)}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.lg },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
