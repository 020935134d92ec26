import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getVisitFormData, VISIT_TABLES } from "../../database/visitRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import VisitForm from "./VisitForm";

export default function VisitFormScreen({ route }) {
  const { beneficiaryId, visitId } = route.params;
  const today = useToday();
  const query = useLiveQuery(getVisitFormData, { beneficiaryId, visitId, today }, VISIT_TABLES);

  return (
    <Screen title={t(visitId ? "visits.correct" : "visits.homeVisit")} subtitle={query.data?.beneficiary.name}>
      <QueryResult query={query}>{(formData) => <VisitForm formData={formData} today={today} />}</QueryResult>
    </Screen>
  );
}
