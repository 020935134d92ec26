import { useReportNavigation } from "../../hooks/useReportNavigation";
import { t } from "../../i18n";
import { formatTopicHeadline } from "../../utils/topicText";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import { TOPICS } from "./topics";

const LISTED_TOPICS = Object.keys(TOPICS).filter((topic) => TOPICS[topic].tile);

/** A row for each topic of `report` that has no card of its own. */
export default function TopicLinkSection({ report }) {
  const openReportRoute = useReportNavigation(report);

  return (
    <Section title={t("reports.moreFigures")}>
      <RowGroup>
        {LISTED_TOPICS.map((topic) => (
          <Row
            key={topic}
            title={t(`reports.topics.${topic}`)}
            subtitle={formatTopicHeadline(topic, report)}
            leading={<PictureTile {...TOPICS[topic].tile} size={44} />}
            onPress={() => openReportRoute("ReportTopic", { topic })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
