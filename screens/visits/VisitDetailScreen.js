import BeneficiaryRow from "../../components/beneficiaries/BeneficiaryRow";
import Provenance from "../../components/entries/Provenance";
import LocationRow from "../../components/location/LocationRow";
import Notice from "../../components/ui/Notice";
import QueryResult from "../../components/ui/QueryResult";
import RowGroup from "../../components/ui/RowGroup";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import VisitActions from "../../components/visits/VisitActions";
import VisitSummary from "../../components/visits/VisitSummary";
import { getVisitDetail, VISIT_TABLES } from "../../database/visitRepository";
import { toIndiaDate } from "../../domain/calendar";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";

export default function VisitDetailScreen({ route }) {
  const query = useLiveQuery(getVisitDetail, { visitId: route.params.visitId }, VISIT_TABLES);

  return (
    <Screen
      title={t("visits.homeVisit")}
      subtitle={query.data && formatDateWithYear(toIndiaDate(query.data.visit.date))}
    >
      <QueryResult query={query}>
        {({ visit, beneficiary, authorName, syncStatus }) => (
          <ScrollContent canPullToSync>
            {visit.isEnteredInError && (
              <Notice tone="moderate" title={t("entries.enteredInError")} message={t("visits.notCounted")} />
            )}
            <RowGroup>
              <BeneficiaryRow beneficiary={beneficiary} />
              <LocationRow lat={visit.lat} lng={visit.lng} />
            </RowGroup>
            <VisitSummary visit={visit}>
              <Provenance authorName={authorName} syncStatus={syncStatus} />
            </VisitSummary>
            <VisitActions visit={visit} beneficiary={beneficiary} />
          </ScrollContent>
        )}
      </QueryResult>
    </Screen>
  );
}
