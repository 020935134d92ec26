import AreaRow from "../../components/reports/AreaRow";
import CardList from "../../components/ui/CardList";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import StatusState from "../../components/ui/StatusState";
import { useReport } from "../../hooks/useReport";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { describeReport, formatAreasTitle } from "../../utils/reportText";

export default function ReportAreasScreen({ route }) {
  const query = useReport(route.params.scope, route.params.month);
  const openReportRoute = useReportNavigation(route.params);

  return (
    <Screen
      title={query.data && formatAreasTitle(query.data.areas)}
      subtitle={query.data && describeReport(query.data)}
    >
      <QueryResult query={query}>
        {({ areas }) => (
          <CardList
            items={areas}
            renderRow={(area) => (
              <AreaRow area={area} onPress={() => openReportRoute("AreaReport", { scope: area.scope })} />
            )}
            empty={<StatusState status="removed" />}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
