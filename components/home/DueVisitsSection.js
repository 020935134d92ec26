import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../hooks/useToday";
import { useVisitFilters } from "../../hooks/useVisitFilters";
import { t } from "../../i18n";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import DueVisitRow from "../visits/DueVisitRow";

const MAX_ROW_COUNT = 3;

/** The first of the `dueVisits` of selectUrgentVisits. */
export default function DueVisitsSection({ dueVisits, hasCentreName }) {
  const navigation = useNavigation();
  const today = useToday();
  const [, changeFilters] = useVisitFilters();

  function openAllDueVisits() {
    changeFilters({ view: "due", centreId: null });
    navigation.navigate("Visits");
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
            hasCentreName={hasCentreName}
            hasNewbornStrip={false}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
