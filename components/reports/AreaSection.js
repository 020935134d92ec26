import { useReportNavigation } from "../../hooks/useReportNavigation";
import { t } from "../../i18n";
import { formatAreasTitle } from "../../utils/reportText";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import AreaRow from "./AreaRow";

const VISIBLE_AREA_COUNT = 5;

export default function AreaSection({ report }) {
  const openReportRoute = useReportNavigation(report);
  const { areas } = report;

  return (
    <Section
      title={formatAreasTitle(areas)}
      actionLabel={areas.length > VISIBLE_AREA_COUNT && t("common.seeAll", { count: areas.length })}
      onAction={() => openReportRoute("ReportAreas")}
    >
      <RowGroup>
        {areas.slice(0, VISIBLE_AREA_COUNT).map((area) => (
          <AreaRow key={area.id} area={area} onPress={() => openReportRoute("AreaReport", { scope: area.scope })} />
        ))}
      </RowGroup>
    </Section>
  );
}
