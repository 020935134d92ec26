import { getFigure } from "../../domain/summary/figures";
import { useTrends } from "../../hooks/useReport";
import { t } from "../../i18n";
import QueryResult from "../ui/QueryResult";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import Text from "../ui/Text";
import FigureRow from "./FigureRow";
import TrendCard from "./TrendCard";

/** The figures and trends of the `sections` of one of TOPICS. */
export default function TopicSections({ report, sections }) {
  const trendsQuery = useTrends(
    report,
    sections.flatMap(({ metricNames }) => metricNames),
  );

  return sections.map(({ group, paths, metricNames, hidesZeros }) => {
    const visiblePaths = paths.filter((path) => !hidesZeros || getFigure(report.figures, path) > 0);
    if (visiblePaths.length === 0) {
      return null;
    }
    return (
      <Section key={group} title={t(`reports.groups.${group}`)}>
        {group === "days" && !report.centre && <Text color="secondaryText">{t("reports.daysNote")}</Text>}
        <RowGroup>
          {visiblePaths.map((path) => (
            <FigureRow key={path} report={report} path={path} />
          ))}
        </RowGroup>
        {metricNames.length > 0 && (
          <QueryResult query={trendsQuery} isInset>
            {(trends) => metricNames.map((name) => <TrendCard key={name} metricName={name} trend={trends[name]} />)}
          </QueryResult>
        )}
      </Section>
    );
  });
}
