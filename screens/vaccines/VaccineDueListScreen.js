import CentreRecordsGate from "../../components/centres/CentreRecordsGate";
import Screen from "../../components/ui/Screen";
import VaccineDueList from "../../components/vaccines/VaccineDueList";
import { useRecord } from "../../hooks/useRecord";
import { t } from "../../i18n";

export default function VaccineDueListScreen({ route }) {
  const { centreId } = route.params;
  const centre = useRecord("centres", centreId).data;

  return (
    <Screen title={t("vaccines.dueList.title")} subtitle={centre?.name}>
      <CentreRecordsGate centreId={centreId}>
        <VaccineDueList centreId={centreId} />
      </CentreRecordsGate>
    </Screen>
  );
}
