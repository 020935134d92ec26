import ShareIconButton from "../../components/exports/ShareIconButton";
import InspectionResult from "../../components/monitoring/InspectionResult";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getInspectionResult, INSPECTION_TABLES } from "../../database/inspectionRepository";
import { toIndiaDate } from "../../domain/calendar";
import { exportInspection } from "../../exports/exportFiles";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatBriefDate } from "../../utils/dateText";
import { joinParts } from "../../utils/text";

export default function MonitoringResultScreen({ route }) {
  const query = useLiveQuery(getInspectionResult, { recordId: route.params.recordId }, INSPECTION_TABLES);
  const today = useToday();
  const result = query.data;

  return (
    <Screen
      title={t("monitoring.result.title")}
      subtitle={result && joinParts(result.centre.name, formatBriefDate(toIndiaDate(result.inspection.date), today))}
      actions={
        result && (
          <ShareIconButton label={t("exports.shareInspection")} exportFile={exportInspection} subject={result} />
        )
      }
    >
      <QueryResult query={query}>{() => <InspectionResult result={result} />}</QueryResult>
    </Screen>
  );
}
