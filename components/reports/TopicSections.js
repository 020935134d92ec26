import { Fragment } from "react";

import { getFigure } from "../../domain/summary/figures";
import { useTrends } from "../../hooks/useReport";
import { t } from "../../i18n";
import Section from "../ui/Section";
import Text from "../ui/Text";
import FigureGroup from "./FigureGroup";
import { TOPICS } from "./topics";
import TrendCard from "./TrendCard";

/** The figures and trends of one of TOPICS. */
export default function TopicSections({ report, topic }) {
  const { sections } = TOPICS[topic];
  const trendsQuery = useTrends(
    report,
    sections.flatMap(({ metricNames }) => metricNames),
  );

  return sections.map(({ group, paths, metricNames, isDistribution, shouldHideZeros }) => {
    const visiblePaths = paths.filter((path) => !shouldHideZeros || getFigure(report.figures, path) > 0);
    if (visiblePaths.length === 0) {
      return null;
    }
    const title = t(`reports.groups.${group}`);
    const isScreenTitle = title === t(`reports.topics.${topic}`);
    return (
      <Fragment key={group}>
        {!isScreenTitle && <Section title={title} />}
        {group === "days" && !report.centre && <Text color="secondaryText">{t("reports.daysNote")}</Text>}
        <FigureGroup report={report} paths={visiblePaths} isDistribution={isDistribution} />
        {metricNames.map((name) => (
          <TrendCard key={name} metricName={name} query={trendsQuery} />
        ))}
      </Fragment>
    );
  });
}
