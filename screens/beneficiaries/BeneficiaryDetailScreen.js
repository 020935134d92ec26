import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getBeneficiaryProfile, PROFILE_TABLES } from "../../database/beneficiaryRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import BeneficiaryHeaderActions from "./BeneficiaryHeaderActions";
import BeneficiaryProfile from "./BeneficiaryProfile";

export default function BeneficiaryDetailScreen({ route }) {
  const { beneficiaryId } = route.params;
  const today = useToday();
  const query = useLiveQuery(getBeneficiaryProfile, { beneficiaryId, today }, PROFILE_TABLES);

  return (
    <Screen actions={query.data && <BeneficiaryHeaderActions profile={query.data} today={today} />}>
      <QueryResult query={query}>
        {(profile) => <BeneficiaryProfile key={profile.beneficiary.id} profile={profile} today={today} />}
      </QueryResult>
    </Screen>
  );
}
