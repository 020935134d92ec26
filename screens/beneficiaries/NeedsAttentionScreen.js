import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";

import FlaggedRow from "../../components/beneficiaries/FlaggedRow";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { listFlaggedPeople, RISK_TABLES } from "../../database/riskRepository";
import { sortCentres } from "../../domain/centres";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { joinParts } from "../../utils/text";

/** One section per centre. The title of a centre whose name is not unique includes its code. */
function groupByCentre(rows) {
  const rowsByCentreId = groupBy(rows, "centre.id");
  const centres = sortCentres(Object.values(rowsByCentreId).map(([{ centre }]) => centre));
  const countsByName = countBy(centres, "name");
  return centres.map(({ id, name, code }) => ({
    title: joinParts(name, countsByName[name] > 1 && code),
    items: rowsByCentreId[id],
  }));
}

export default function NeedsAttentionScreen() {
  const { centreIds } = useProfile();
  const query = useLiveQuery(listFlaggedPeople, { centreIds, today: useToday() }, RISK_TABLES);

  return (
    <Screen
      title={t("beneficiaries.attention.title")}
      subtitle={query.data?.length > 0 && t("beneficiaries.attention.count", { count: query.data.length })}
    >
      <QueryResult query={query}>
        {(rows) => (
          <CardList
            sections={centreIds.length > 1 ? groupByCentre(rows) : [{ items: rows }]}
            getKey={({ beneficiary }) => beneficiary.id}
            renderRow={({ beneficiary, flags }) => <FlaggedRow beneficiary={beneficiary} flags={flags} />}
            empty={
              <EmptyState
                picture="seedling"
                title={t("beneficiaries.attention.emptyTitle")}
                message={t("beneficiaries.attention.emptyMessage")}
              />
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
}
