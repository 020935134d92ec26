import { METRICS } from "../../domain/summary/metrics";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatDate } from "../../utils/dateText";
import { formatMetricValue } from "../../utils/reportText";
import PictureTile from "../ui/PictureTile";
import QueryResult from "../ui/QueryResult";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import Text from "../ui/Text";

const INDICATORS = [
  { metricName: "coverage", picture: "scale", tint: "green" },
  { metricName: "visits", picture: "house", tint: "violet" },
  { metricName: "severeChildren", picture: "warning", tint: "red" },
];

/** The performance indicators of this month, each with last month's value. `query` has both summaries. */
export default function IndicatorSection({ query }) {
  const today = useToday();

  function renderRow({ metricName, picture, tint }, [previousSummary, currentSummary]) {
    const { getValue } = METRICS[metricName];
    const previousValue = getValue(previousSummary.figures);
    const previousText = previousValue === null ? t("reports.noData") : formatMetricValue(metricName, previousValue);
    return (
      <Row
        key={metricName}
        accessible
        title={t(`monitoring.indicators.${metricName}`)}
        subtitle={`${formatDate(previousSummary.month, "MMMM")}: ${previousText}`}
        leading={<PictureTile picture={picture} tint={tint} size={44} />}
        trailing={<Text variant="heading">{formatMetricValue(metricName, getValue(currentSummary.figures))}</Text>}
      />
    );
  }

  return (
    <Section title={t("monitoring.indicators.title", { month: formatDate(today, "MMMM") })}>
      <QueryResult query={query} isInset>
        {(summaries) => <RowGroup>{INDICATORS.map((indicator) => renderRow(indicator, summaries))}</RowGroup>}
      </QueryResult>
    </Section>
  );
}
