import AssignedCentresSection from "../../components/home/AssignedCentresSection";
import BeneficiarySearchButton from "../../components/home/BeneficiarySearchButton";
import DueInspectionsSection from "../../components/home/DueInspectionsSection";
import DueVisitsSection from "../../components/home/DueVisitsSection";
import NeedsAttentionSection from "../../components/home/NeedsAttentionSection";
import TodaySection from "../../components/home/TodaySection";
import EmptyState from "../../components/ui/EmptyState";
import QueryResult from "../../components/ui/QueryResult";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { useStaffOverview } from "./useHomeOverview";

/** The sections of Home for a worker or a supervisor. */
export default function StaffOverview() {
  const { centreIds } = useProfile();
  const query = useStaffOverview();
  const hasCentreName = centreIds.length > 1;

  if (query.data?.centres.totalCount === 0) {
    return <EmptyState picture="house" title={t("centres.home.noneTitle")} message={t("centres.list.empty.staff")} />;
  }

  return (
    <QueryResult query={query} isInset>
      {({ hasBeneficiaries, flaggedPeople, dueInspections, dueVisits, dailyProgress, centres }) => (
        <>
          {hasBeneficiaries && <BeneficiarySearchButton />}
          {dailyProgress.length > 0 && <TodaySection dailyProgress={dailyProgress} hasCentreName={hasCentreName} />}
          {flaggedPeople.length > 0 && <NeedsAttentionSection rows={flaggedPeople} hasCentreName={hasCentreName} />}
          {dueInspections?.rows.length > 0 && <DueInspectionsSection {...dueInspections} />}
          {dueVisits.length > 0 && <DueVisitsSection dueVisits={dueVisits} hasCentreName={hasCentreName} />}
          <AssignedCentresSection {...centres} />
        </>
      )}
    </QueryResult>
  );
}
