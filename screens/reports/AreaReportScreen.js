import { useReport } from "../../hooks/useReport";
import { formatReportName } from "../../utils/reportText";
import ReportLayout from "./ReportLayout";

/** The report of one region or centre, as a step of a drill-down. */
export default function AreaReportScreen({ navigation, route }) {
  const { scope, month } = route.params;
  const query = useReport(scope, month);

  return (
    <ReportLayout
      title={query.data && formatReportName(query.data)}
      query={query}
      scope={scope}
      month={month}
      onChangeMonth={(chosenMonth) => navigation.setParams({ month: chosenMonth })}
    />
  );
}
