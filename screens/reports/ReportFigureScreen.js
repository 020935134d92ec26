import CentreRecordsGate from "../../components/centres/CentreRecordsGate";
import FigureAreaList from "../../components/reports/FigureAreaList";
import FigurePeopleList from "../../components/reports/FigurePeopleList";
import UnavailableNotice from "../../components/reports/UnavailableNotice";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import Section from "../../components/ui/Section";
import StatusState from "../../components/ui/StatusState";
import { getFigure } from "../../domain/summary/figures";
import { useReport } from "../../hooks/useReport";
import { t } from "../../i18n";
import { describeReport, formatFigureName, formatStatistic } from "../../utils/reportText";

/** The breakdown of one figure: the areas of a region, or the people of a centre. */
export default function ReportFigureScreen({ route }) {
  const { path, scope, month } = route.params;
  const query = useReport(scope, month);

  function renderList(report) {
    if (report.centres.length === 0) {
      return <StatusState status="removed" />;
    }
    const header = (
      <>
        <UnavailableNotice report={report} />
        <Section title={formatFigureName(path)} note={formatStatistic(getFigure(report.figures, path))} />
      </>
    );
    if (!report.centre) {
      return <FigureAreaList report={report} path={path} header={header} />;
    }
    return (
      <CentreRecordsGate centreId={report.centre.id}>
        <FigurePeopleList report={report} path={path} header={header} />
      </CentreRecordsGate>
    );
  }

  return (
    <Screen title={t(`reports.groups.${path.split(".")[0]}`)} subtitle={query.data && describeReport(query.data)}>
      <QueryResult query={query}>{renderList}</QueryResult>
    </Screen>
  );
}
