import { METRICS } from "../../domain/summary/metrics";
import { t } from "../../i18n";
import { formatDate } from "../../utils/dateText";
import { formatMetricValue } from "../../utils/reportText";
import TrendChart from "../charts/TrendChart";
import Card from "../ui/Card";
import Text from "../ui/Text";

/** The six-month trend of METRICS[metricName]. `trend` is `[{ month, value }]`. */
export default function TrendCard({ metricName, trend }) {
  return (
    <Card>
      <Text variant="label" weight="bold">
        {t(`reports.metrics.${metricName}`)}
      </Text>
      {trend.every(({ value }) => value === null) ? (
        <Text color="secondaryText">{t("reports.noTrend")}</Text>
      ) : (
        <TrendChart
          points={trend.map(({ month, value }) => ({ label: formatDate(month, "MMM"), value }))}
          formatValue={(value) => formatMetricValue(metricName, value)}
          maxValue={METRICS[metricName].scale}
        />
      )}
    </Card>
  );
}
