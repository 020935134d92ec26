import { useState } from "react";

import RankedCentreRow from "../../components/reports/RankedCentreRow";
import UnavailableNotice from "../../components/reports/UnavailableNotice";
import CardList from "../../components/ui/CardList";
import ChipBar from "../../components/ui/ChipBar";
import EmptyState from "../../components/ui/EmptyState";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { RANKING_CRITERIA, listCentresNeedingAttention, rankCentres } from "../../domain/summary/ranking";
import { useReport } from "../../hooks/useReport";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { t } from "../../i18n";
import { describeReport } from "../../utils/reportText";

const ALL_CRITERIA = "all";

export default function CentreRankingScreen({ route }) {
  const query = useReport(route.params.scope, route.params.month);
  const openReportRoute = useReportNavigation(route.params);
  const [criterion, setCriterion] = useState(ALL_CRITERIA);
  const options = [ALL_CRITERIA, ...RANKING_CRITERIA].map((value) => ({
    value,
    label: t(`reports.ranking.criteria.${value}`),
  }));

  return (
    <Screen
      title={t("reports.ranking.heading")}
      subtitle={query.data && describeReport(query.data)}
      toolbar={<ChipBar options={options} value={criterion} onChange={setCriterion} />}
    >
      <QueryResult query={query}>
        {(report) => (
          <CardList
            key={criterion}
            header={report.unavailableCount > 0 && <UnavailableNotice report={report} />}
            items={criterion === ALL_CRITERIA ? listCentresNeedingAttention(report) : rankCentres(report, criterion)}
            getKey={({ centre }) => centre.id}
            renderRow={(row) => (
              <RankedCentreRow
                {...row}
                onPress={() => openReportRoute("AreaReport", { scope: { centreId: row.centre.id } })}
              />
            )}
            empty={<EmptyState picture="seedling" title={t(`reports.ranking.empty.${criterion}`)} />}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
