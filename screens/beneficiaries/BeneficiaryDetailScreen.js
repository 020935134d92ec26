import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getBeneficiaryProfile, PROFILE_TABLES } from "../../database/beneficiaryRepository";
import { listTimelineItems, TIMELINE_TABLES } from "../../database/timelineRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import BeneficiaryHeaderActions from "./BeneficiaryHeaderActions";
import BeneficiaryProfile from "./BeneficiaryProfile";

const TABLES = [...PROFILE_TABLES, ...TIMELINE_TABLES];

async function loadProfileWithTimeline(database, params) {
  const [profile, timelineItems] = await Promise.all([
    getBeneficiaryProfile(database, params),
    listTimelineItems(database, params),
  ]);
  return profile && { ...profile, timelineItems };
}

export default function BeneficiaryDetailScreen({ route }) {
  const { beneficiaryId } = route.params;
  const today = useToday();
  const query = useLiveQuery(loadProfileWithTimeline, { beneficiaryId, today }, TABLES);

  return (
    <Screen actions={query.data && <BeneficiaryHeaderActions profile={query.data} today={today} />}>
      <QueryResult query={query}>
        {(profile) => <BeneficiaryProfile key={profile.beneficiary.id} profile={profile} today={today} />}
      </QueryResult>
    </Screen>
  );
}
