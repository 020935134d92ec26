import { useNavigation } from "@react-navigation/native";

import { listDueVisitRows, VISIT_LIST_TABLES } from "../../database/visitListRepository";
import { selectUrgentVisits } from "../../domain/visitSuggestions";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { useVisitFilters } from "../../hooks/useVisitFilters";
import { t } from "../../i18n";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import StatusState from "../ui/StatusState";
import DueVisitRow from "../visits/DueVisitRow";

const MAX_ROW_COUNT = 3;

/** The most urgent of the overdue and today's visits of the user's assigned centres. */
export default function DueVisitsSection() {
  const navigation = useNavigation();
  const { centreIds } = useProfile();
  const today = useToday();
  const [, changeFilters] = useVisitFilters();
  const query = useLiveQuery(listDueVisitRows, { centreIds, today }, VISIT_LIST_TABLES);
  const dueVisits = selectUrgentVisits(query.data ?? []);

  function openAllDueVisits() {
    changeFilters({ view: "due", centreId: null });
    navigation.navigate("Visits");
  }

  if (query.error) {
    return <StatusState status="error" onRetry={query.retry} isCompact />;
  }
  if (dueVisits.length === 0) {
    return null;
  }

  return (
    <Section
      title={t("visits.home.title")}
      actionLabel={dueVisits.length > MAX_ROW_COUNT && t("common.seeAll", { count: dueVisits.length })}
      onAction={openAllDueVisits}
    >
      <RowGroup>
        {dueVisits.slice(0, MAX_ROW_COUNT).map((dueVisit) => (
          <DueVisitRow
            key={dueVisit.beneficiaryId}
            dueVisit={dueVisit}
            today={today}
            hasCentreName={centreIds.length > 1}
            hasStrip={false}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
