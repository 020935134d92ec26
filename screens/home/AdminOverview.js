import AdministrationSection from "../../components/home/AdministrationSection";
import BeneficiarySearchButton from "../../components/home/BeneficiarySearchButton";
import RegionCentresSection from "../../components/home/RegionCentresSection";
import RegionOverview from "../../components/home/RegionOverview";
import QueryResult from "../../components/ui/QueryResult";
import { useAdminOverview } from "./useHomeOverview";

/** The sections of Home for an administrator. */
export default function AdminOverview() {
  const query = useAdminOverview();

  return (
    <QueryResult query={query} isInset>
      {({ hasBeneficiaries, report, centreCount }) => (
        <>
          {hasBeneficiaries && <BeneficiarySearchButton />}
          {report?.centres.length > 0 && <RegionOverview report={report} />}
          <RegionCentresSection centreCount={centreCount} />
          <AdministrationSection />
        </>
      )}
    </QueryResult>
  );
}
