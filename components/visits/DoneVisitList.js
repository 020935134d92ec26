import { useNavigation } from "@react-navigation/native";
import groupBy from "lodash/groupBy";
import { useState } from "react";

import { listDoneVisitRows, VISIT_LIST_TABLES } from "../../database/visitListRepository";
import { toIndiaDate } from "../../domain/calendar";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import { formatRelativeDate } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { joinLines } from "../../utils/text";
import BeneficiaryRow from "../beneficiaries/BeneficiaryRow";
import Button from "../ui/Button";
import CardList from "../ui/CardList";
import EmptyState from "../ui/EmptyState";
import QueryResult from "../ui/QueryResult";

const PAGE_SIZE = 50;

function groupByDay(rows, today) {
  const rowsByDate = groupBy(rows, ({ visit }) => toIndiaDate(visit.date));
  return Object.entries(rowsByDate).map(([date, items]) => ({ title: formatRelativeDate(date, today), items }));
}

/** The recorded visits of `centreIds` by day, newest first. */
export default function DoneVisitList({ centreIds, today, header, onStartVisit }) {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery(listDoneVisitRows, { centreIds, limit }, VISIT_LIST_TABLES);

  const renderRow = ({ visit, beneficiary, centreName }) => (
    <BeneficiaryRow
      beneficiary={beneficiary}
      color={visit.isEnteredInError ? "secondaryText" : undefined}
      subtitle={joinLines(
        visit.isEnteredInError ? t("entries.enteredInError") : formatEnum("visitPurpose", visit.purpose),
        centreIds.length > 1 && centreName,
      )}
      onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}
    />
  );

  return (
    <QueryResult query={query}>
      {({ rows, hasMore }) => (
        <CardList
          sections={groupByDay(rows, today)}
          getKey={({ visit }) => visit.id}
          renderRow={renderRow}
          header={header}
          footer={
            hasMore ? (
              <Button variant="text" label={t("visits.showEarlier")} onPress={() => setLimit(limit + PAGE_SIZE)} />
            ) : null
          }
          empty={
            <EmptyState
              picture="house"
              title={t("visits.empty.done.title")}
              message={t("visits.empty.done.message")}
              actionLabel={t("visits.start")}
              actionIcon="add"
              onAction={onStartVisit}
            />
          }
        />
      )}
    </QueryResult>
  );
}
