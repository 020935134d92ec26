import CentreRecordsGate from "../../components/centres/CentreRecordsGate";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import VaccineDueList from "../../components/vaccines/VaccineDueList";
import { getCentreVaccines } from "../../database/vaccineRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecord } from "../../hooks/useRecord";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";

export default function VaccineDueListScreen({ route }) {
  const { centreId } = route.params;
  const centre = useRecord("centres", centreId).data;
  const today = useToday();
  const query = useLiveQuery(getCentreVaccines, { centreId, today }, ["beneficiaries", "entries"]);

  return (
    <Screen title={t("vaccines.dueList.title")} subtitle={centre?.name}>
      <CentreRecordsGate centreId={centreId}>
        <QueryResult query={query}>{(vaccines) => <VaccineDueList {...vaccines} today={today} />}</QueryResult>
      </CentreRecordsGate>
    </Screen>
  );
}
