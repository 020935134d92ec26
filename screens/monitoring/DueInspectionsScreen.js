import DueInspectionRow from "../../components/monitoring/DueInspectionRow";
import InspectionProgress from "../../components/monitoring/InspectionProgress";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { useDueInspections } from "../../hooks/useDueInspections";
import { t } from "../../i18n";

export default function DueInspectionsScreen() {
  const query = useDueInspections();

  return (
    <Screen title={t("monitoring.due.title")}>
      <QueryResult query={query}>
        {({ rows, centreCount }) => (
          <CardList
            items={rows}
            getKey={({ centre }) => centre.id}
            renderRow={(row) => <DueInspectionRow {...row} />}
            header={<InspectionProgress centreCount={centreCount} dueCount={rows.length} />}
            empty={<EmptyState picture="celebration" title={t("monitoring.due.allDone")} />}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
