import { listCentresNeedingAttention } from "../../domain/summary/ranking";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { t } from "../../i18n";
import { formatCount } from "../../utils/text";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import RankedCentreRow from "./RankedCentreRow";

const VISIBLE_CENTRE_COUNT = 3;

/** The centres of `report` that most need attention, and a link to the whole ranking. */
export default function AttentionSection({ report }) {
  const openReportRoute = useReportNavigation(report);
  const rows = listCentresNeedingAttention(report);

  return (
    <Section title={t("reports.ranking.title")} note={rows.length > 0 && formatCount(rows.length)}>
      <RowGroup>
        {rows.length === 0 && <Row icon="checkmark-circle" color="normal" title={t("reports.ranking.empty.all")} />}
        {rows.slice(0, VISIBLE_CENTRE_COUNT).map((row) => (
          <RankedCentreRow
            key={row.centre.id}
            {...row}
            onPress={() => openReportRoute("AreaReport", { scope: { centreId: row.centre.id } })}
          />
        ))}
        <Row
          icon="podium-outline"
          color="primary"
          title={t("reports.ranking.open")}
          onPress={() => openReportRoute("CentreRanking")}
        />
      </RowGroup>
    </Section>
  );
}
