import CentreRecordsGate from "../../components/centres/CentreRecordsGate";
import InspectionHistory from "../../components/monitoring/InspectionHistory";
import IconButton from "../../components/ui/IconButton";
import Screen from "../../components/ui/Screen";
import { getInspectionHistory, INSPECTION_TABLES } from "../../database/inspectionRepository";
import { listSummaries, SUMMARY_TABLES } from "../../database/summaryRepository";
import { getMonth, listMonths } from "../../domain/calendar";
import { hasPermission } from "../../domain/permissions";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecord } from "../../hooks/useRecord";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";

export default function MonitoringHistoryScreen({ navigation, route }) {
  const { centreId } = route.params;
  const centre = useRecord("centres", centreId).data;
  const today = useToday();
  const months = listMonths(getMonth(today), 2);
  const historyQuery = useLiveQuery(getInspectionHistory, { centreId }, [...INSPECTION_TABLES, "drafts"]);
  const summariesQuery = useLiveQuery(listSummaries, { centreIds: [centreId], months, today }, SUMMARY_TABLES);
  const canManageTemplates = hasPermission(useProfile(), "manageTemplates");

  return (
    <Screen
      title={t("monitoring.history.title")}
      subtitle={centre?.name}
      actions={
        canManageTemplates && (
          <IconButton
            icon="list-outline"
            label={t("monitoring.templates.title")}
            onPress={() => navigation.navigate("TemplateList")}
          />
        )
      }
    >
      <CentreRecordsGate centreId={centreId}>
        <InspectionHistory centreId={centreId} query={historyQuery} summariesQuery={summariesQuery} />
      </CentreRecordsGate>
    </Screen>
  );
}
