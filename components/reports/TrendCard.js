import { StyleSheet, View } from "react-native";

import { METRICS } from "../../domain/summary/metrics";
import { t } from "../../i18n";
import { colors, radii } from "../../theme";
import { formatDate } from "../../utils/dateText";
import { formatMetricValue } from "../../utils/reportText";
import TrendChart, { TREND_CHART_HEIGHT } from "../charts/TrendChart";
import Card from "../ui/Card";
import StatusState from "../ui/StatusState";
import Text from "../ui/Text";

/** The six-month trend of METRICS[metricName]. `query` is a result of useTrends that includes it. */
export default function TrendCard({ metricName, query }) {
  function renderChart() {
    if (query.error) {
      return <StatusState status="error" onRetry={query.retry} isCompact />;
    }
    if (query.isLoading) {
      return <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton} />;
    }
    const trend = query.data[metricName];
    if (trend.every(({ value }) => value === null)) {
      return <Text color="secondaryText">{t("reports.noTrend")}</Text>;
    }
    return (
      <TrendChart
        points={trend.map(({ month, value }) => ({ label: formatDate(month, "MMM"), value }))}
        formatBarValue={(value) => formatMetricValue(metricName, value)}
        maxValue={METRICS[metricName].scale}
      />
    );
  }

  return (
    <Card>
      <Text variant="label" weight="bold">
        {t(`reports.metrics.${metricName}`)}
      </Text>
      {renderChart()}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: TREND_CHART_HEIGHT, borderRadius: radii.small, backgroundColor: colors.background },
});
