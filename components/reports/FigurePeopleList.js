import { listCentreFigurePeople } from "../../database/reportRepository";
import { SUMMARY_TABLES } from "../../database/summaryRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import BeneficiaryRow from "../beneficiaries/BeneficiaryRow";
import CardList from "../ui/CardList";
import EmptyState from "../ui/EmptyState";
import QueryResult from "../ui/QueryResult";
import FigureValue from "./FigureValue";

/** The people counted in the figure at `path` of a report on one held centre. */
export default function FigurePeopleList({ report: { centre, month, today }, path, header }) {
  const query = useLiveQuery(listCentreFigurePeople, { centreId: centre.id, path, month, today }, SUMMARY_TABLES);

  return (
    <QueryResult query={query}>
      {(people) => {
        const hasAmounts = people.some(({ amount }) => amount !== 1);
        return (
          <CardList
            header={people.length > 0 && header}
            items={people}
            getKey={({ beneficiary }) => beneficiary.id}
            renderRow={({ beneficiary, amount }) => (
              <BeneficiaryRow
                beneficiary={beneficiary}
                trailing={hasAmounts && <FigureValue amount={amount} hasChevron />}
              />
            )}
            empty={
              <EmptyState picture="magnifier" title={t("reports.nobody.title")} message={t("reports.nobody.message")} />
            }
          />
        );
      }}
    </QueryResult>
  );
}
