import { useNavigation } from "@react-navigation/native";

import { useReportNavigation } from "../../hooks/useReportNavigation";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import MiniBars from "../charts/MiniBars";
import Button from "../ui/Button";
import Columns from "../ui/Columns";
import Deferred from "../ui/Deferred";
import AreaSection from "./AreaSection";
import AttentionSection from "./AttentionSection";
import AverageScoreCard from "./AverageScoreCard";
import BeneficiaryCountsCard from "./BeneficiaryCountsCard";
import NutritionCard from "./NutritionCard";
import TopicLinkSection from "./TopicLinkSection";
import VisitsCard from "./VisitsCard";

/** The cards of a report that has figures. `scoreTrendQuery` is a result of useTrends. */
export default function ReportOverview({ report, scoreTrendQuery }) {
  const navigation = useNavigation();
  const openReportRoute = useReportNavigation(report);
  const { role } = useProfile();
  const isTrendLoading = scoreTrendQuery.isLoading || scoreTrendQuery.hasPreviousData;
  const scoreTrend = (!isTrendLoading && scoreTrendQuery.data?.score) || [];
  const { figures, centre } = report;
  const openTopic = (topic) => openReportRoute("ReportTopic", { topic });

  return (
    <>
      <BeneficiaryCountsCard report={report} />
      <NutritionCard results={figures.muac} onPress={() => openTopic("nutrition")} />
      <Columns>
        <VisitsCard visits={figures.visits} onPress={() => openTopic("visits")} />
        <AverageScoreCard figures={figures} onPress={() => openTopic("monitoring")}>
          <MiniBars percentages={scoreTrend.map(({ value }) => value)} isLoading={isTrendLoading} />
        </AverageScoreCard>
      </Columns>
      {centre ? (
        <>
          <TopicLinkSection report={report} />
          <Button
            variant="secondary"
            label={t("reports.openCentre")}
            onPress={() => navigation.navigate("CentreDetail", { centreId: centre.id })}
          />
        </>
      ) : (
        <>
          {role !== "worker" && <AttentionSection report={report} />}
          <Deferred>
            <AreaSection report={report} />
            <TopicLinkSection report={report} />
          </Deferred>
        </>
      )}
    </>
  );
}
