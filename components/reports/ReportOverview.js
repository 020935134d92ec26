import { useNavigation } from "@react-navigation/native";

import { useTrends } from "../../hooks/useReport";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { formatTopicHeadline } from "../../utils/topicText";
import MiniBars from "../charts/MiniBars";
import Button from "../ui/Button";
import Columns from "../ui/Columns";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import AreaSection from "./AreaSection";
import AttentionSection from "./AttentionSection";
import AverageScoreCard from "./AverageScoreCard";
import BeneficiaryCountsCard from "./BeneficiaryCountsCard";
import NutritionCard from "./NutritionCard";
import { TOPICS } from "./topics";
import VisitsCard from "./VisitsCard";

const LISTED_TOPICS = Object.keys(TOPICS).filter((topic) => TOPICS[topic].tile);

/** The cards of a report that has figures. */
export default function ReportOverview({ report }) {
  const navigation = useNavigation();
  const openReportRoute = useReportNavigation(report);
  const { role } = useProfile();
  const trendQuery = useTrends(report, ["score"]);
  const scoreTrend = trendQuery.data?.score ?? [];
  const { figures, centre } = report;
  const openTopic = (topic) => openReportRoute("ReportTopic", { topic });

  return (
    <>
      <BeneficiaryCountsCard report={report} />
      <NutritionCard results={figures.muac} onPress={() => openTopic("nutrition")} />
      <Columns>
        <VisitsCard visits={figures.visits} onPress={() => openTopic("visits")} />
        <AverageScoreCard figures={figures} onPress={() => openTopic("monitoring")}>
          <MiniBars percentages={scoreTrend.map(({ value }) => value)} isLoading={trendQuery.isLoading} />
        </AverageScoreCard>
      </Columns>
      {!centre && role !== "worker" && <AttentionSection report={report} />}
      {!centre && <AreaSection report={report} />}
      <Section title={t("reports.moreFigures")}>
        <RowGroup>
          {LISTED_TOPICS.map((topic) => (
            <Row
              key={topic}
              title={t(`reports.topics.${topic}`)}
              subtitle={formatTopicHeadline(topic, report)}
              leading={<PictureTile {...TOPICS[topic].tile} size={44} />}
              onPress={() => openTopic(topic)}
            />
          ))}
        </RowGroup>
      </Section>
      {centre && (
        <Button
          variant="secondary"
          label={t("reports.openCentre")}
          onPress={() => navigation.navigate("CentreDetail", { centreId: centre.id })}
        />
      )}
    </>
  );
}
