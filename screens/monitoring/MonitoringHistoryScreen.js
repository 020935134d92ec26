import CentreRecordsGate from "../../components/centres/CentreRecordsGate";
import InspectionHistory from "../../components/monitoring/InspectionHistory";
import IconButton from "../../components/ui/IconButton";
import Screen from "../../components/ui/Screen";
import { hasPermission } from "../../domain/permissions";
import { useRecord } from "../../hooks/useRecord";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";

export default function MonitoringHistoryScreen({ navigation, route }) {
  const { centreId } = route.params;
  const centre = useRecord("centres", centreId).data;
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
        <InspectionHistory centreId={centreId} />
      </CentreRecordsGate>
    </Screen>
  );
}
