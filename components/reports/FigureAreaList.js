import orderBy from "lodash/orderBy";

import { getFigure, hasPeople } from "../../domain/summary/figures";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { formatCentreCount } from "../../utils/reportText";
import CardList from "../ui/CardList";
import AreaRow from "./AreaRow";
import FigureValue from "./FigureValue";

/** Each area's share of the figure at `path`, the largest first. */
export default function FigureAreaList({ report, path, header }) {
  const openReportRoute = useReportNavigation(report);
  const areas = report.areas.map((area) => ({ ...area, amount: getFigure(area.figures, path) }));

  function renderRow(area) {
    const canOpen = area.amount > 0 && (area.centreIds.length > 1 || hasPeople(path));
    return (
      <AreaRow
        area={area}
        subtitle={area.scope.regionId && formatCentreCount(area.centreIds.length)}
        trailing={<FigureValue amount={area.amount} hasChevron={canOpen} />}
        onPress={canOpen ? () => openReportRoute("ReportFigure", { scope: area.scope, path }) : undefined}
      />
    );
  }

  return <CardList header={header} items={orderBy(areas, "amount", "desc")} renderRow={renderRow} />;
}
