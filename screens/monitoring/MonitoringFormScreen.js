import PermissionGate from "../../components/admin/PermissionGate";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getInspectionFormData, INSPECTION_TABLES } from "../../database/inspectionRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import InspectionForm from "./InspectionForm";
import NewInspection from "./NewInspection";

export default function MonitoringFormScreen({ route }) {
  const { centreId, recordId } = route.params;
  const query = useLiveQuery(getInspectionFormData, { centreId, recordId }, INSPECTION_TABLES);

  function renderContent() {
    if (!query.data) {
      return (
        <Screen title={t("monitoring.inspection")}>
          <QueryResult query={query} />
        </Screen>
      );
    }
    const { storedRecord, templates } = query.data;
    if (!storedRecord) {
      return <NewInspection {...query.data} />;
    }
    return <InspectionForm {...query.data} template={templates.find(({ id }) => id === storedRecord.templateId)} />;
  }

  return (
    <PermissionGate action="submitMonitoring" title={t("monitoring.inspection")}>
      {renderContent()}
    </PermissionGate>
  );
}
