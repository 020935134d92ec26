import FacilityCoverage from "../../components/reports/FacilityCoverage";
import TopicSections from "../../components/reports/TopicSections";
import UnavailableNotice from "../../components/reports/UnavailableNotice";
import Button from "../../components/ui/Button";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import StatusState from "../../components/ui/StatusState";
import { useReport } from "../../hooks/useReport";
import { t } from "../../i18n";
import { describeReport } from "../../utils/reportText";

export default function ReportTopicScreen({ navigation, route }) {
  const { topic, scope, month } = route.params;
  const query = useReport(scope, month);

  function renderTopic(report) {
    if (report.centres.length === 0) {
      return <StatusState status="removed" />;
    }
    if (topic === "facilities") {
      return <FacilityCoverage centres={report.centres} />;
    }
    return (
      <>
        <UnavailableNotice report={report} />
        <TopicSections report={report} topic={topic} />
        {topic === "monitoring" && report.centre && (
          <Button
            variant="secondary"
            label={t("reports.seeInspections")}
            onPress={() => navigation.navigate("MonitoringHistory", { centreId: report.centre.id })}
          />
        )}
      </>
    );
  }

  return (
    <Screen title={t(`reports.topics.${topic}`)} subtitle={query.data && describeReport(query.data)}>
      <QueryResult query={query}>
        {(report) => <ScrollContent canPullToSync>{renderTopic(report)}</ScrollContent>}
      </QueryResult>
    </Screen>
  );
}
