import { useNavigation } from "@react-navigation/native";

import { OVERVIEW_TABLES } from "../../database/centreOverviewRepository";
import { listFirstCentres } from "../../database/centreRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import EmptyState from "../ui/EmptyState";
import QueryResult from "../ui/QueryResult";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import AssignedCentreRow from "./AssignedCentreRow";

const MAX_ROW_COUNT = 4;

export default function AssignedCentresSection() {
  const navigation = useNavigation();
  const query = useLiveQuery(listFirstCentres, { limit: MAX_ROW_COUNT, today: useToday() }, OVERVIEW_TABLES);

  function renderCentres({ totalCount, rows }) {
    if (totalCount === 0) {
      return (
        <EmptyState
          isCompact
          picture="house"
          title={t("centres.home.noneTitle")}
          message={t("centres.list.empty.staff")}
        />
      );
    }
    return (
      <Section
        title={t("centres.home.title", { count: totalCount })}
        actionLabel={totalCount > rows.length && t("common.seeAll", { count: totalCount })}
        onAction={() => navigation.navigate("Centres")}
      >
        <RowGroup>
          {rows.map(({ centre, counts }) => (
            <AssignedCentreRow
              key={centre.id}
              centre={centre}
              counts={counts}
              onPress={() => navigation.navigate("CentreDetail", { centreId: centre.id })}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <QueryResult query={query} isInset>
      {renderCentres}
    </QueryResult>
  );
}
