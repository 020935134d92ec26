import { getFigure, hasPeople } from "../../domain/summary/figures";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { formatFigureName, formatStatistic } from "../../utils/reportText";
import Row from "../ui/Row";
import FigureValue from "./FigureValue";

const COLOR_BY_NAME = { severe: "severe", moderate: "moderate" };

/** One figure of `report`. It opens the breakdown by area or person, if there is one. */
export default function FigureRow({ report, path, leading }) {
  const openReportRoute = useReportNavigation(report);
  const amount = getFigure(report.figures, path);
  const canOpen = amount > 0 && (!report.centre || hasPeople(path));
  const title = formatFigureName(path);

  return (
    <Row
      accessible
      aria-label={`${title}: ${formatStatistic(amount)}`}
      title={title}
      leading={leading}
      trailing={<FigureValue amount={amount} color={COLOR_BY_NAME[path.split(".")[1]]} hasChevron={canOpen} />}
      onPress={canOpen ? () => openReportRoute("ReportFigure", { path }) : undefined}
    />
  );
}
