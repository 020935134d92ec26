import partition from "lodash/partition";

import EmptyState from "../../components/ui/EmptyState";
import IconButton from "../../components/ui/IconButton";
import Notice from "../../components/ui/Notice";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import SegmentBar from "../../components/ui/SegmentBar";
import CentreFilterChip from "../../components/visits/CentreFilterChip";
import DoneVisitList from "../../components/visits/DoneVisitList";
import DueVisitList from "../../components/visits/DueVisitList";
import { getVisitOverview, VISIT_LIST_TABLES } from "../../database/visitListRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { useVisitFilters } from "../../hooks/useVisitFilters";
import { t } from "../../i18n";

export default function VisitsScreen({ navigation }) {
  const today = useToday();
  const isAdmin = useProfile().role === "admin";
  const [{ view, centreId }, changeFilters] = useVisitFilters();
  const query = useLiveQuery(getVisitOverview, { centreId, today }, VISIT_LIST_TABLES);
  const { centres = [], selectedCentre, centreIds, dueVisits = [] } = query.data ?? {};
  const [upcomingVisits, urgentVisits] = partition(dueVisits, { state: "upcoming" });

  const startVisit = () => navigation.navigate("BeneficiarySearch", { isStartingVisit: true });

  const toolbar = (
    <>
      <SegmentBar
        label={t("common.tabs.Visits")}
        options={[
          { value: "due", label: t("visits.views.due", { count: urgentVisits.length }) },
          { value: "upcoming", label: t("visits.views.upcoming") },
          { value: "done", label: t("visits.views.done") },
        ]}
        value={view}
        onChange={(chosenView) => changeFilters({ view: chosenView })}
      />
      {centres.length > 1 && (
        <CentreFilterChip
          centres={centres}
          selectedCentre={selectedCentre}
          onChange={(chosenId) => changeFilters({ centreId: chosenId })}
        />
      )}
    </>
  );

  function renderList() {
    if (centres.length === 0) {
      return (
        <EmptyState
          picture="house"
          title={t("visits.noCentres.title")}
          message={t(isAdmin ? "visits.noCentres.adminMessage" : "visits.noCentres.message")}
          actionLabel={isAdmin && t("visits.noCentres.action")}
          onAction={() => navigation.navigate("Centres")}
        />
      );
    }
    const header = isAdmin && <Notice message={t("visits.heldCentres", { count: centres.length })} />;
    const listProps = { today, header, onStartVisit: startVisit };
    // The key returns the list to its top when a filter changes.
    const listKey = `${view}:${selectedCentre?.id}`;
    if (view === "done") {
      return <DoneVisitList key={listKey} centreIds={centreIds} {...listProps} />;
    }
    return (
      <DueVisitList
        key={listKey}
        view={view}
        dueVisits={view === "due" ? urgentVisits : upcomingVisits}
        hasCentreNames={centreIds.length > 1}
        {...listProps}
      />
    );
  }

  return (
    <Screen
      title={t("common.tabs.Visits")}
      actions={centres.length > 0 && <IconButton icon="add" label={t("visits.new")} onPress={startVisit} />}
      toolbar={centres.length > 0 && toolbar}
    >
      <QueryResult query={query}>{renderList}</QueryResult>
    </Screen>
  );
}
