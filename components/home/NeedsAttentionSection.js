import { useNavigation } from "@react-navigation/native";

import { listFlaggedPeople, OVERVIEW_TABLES } from "../../database/centreOverviewRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import FlaggedRow from "../beneficiaries/FlaggedRow";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import StatusState from "../ui/StatusState";

const MAX_ROW_COUNT = 3;

/** The most recently flagged people of the user's assigned centres. */
export default function NeedsAttentionSection() {
  const navigation = useNavigation();
  const { centreIds } = useProfile();
  const query = useLiveQuery(listFlaggedPeople, { centreIds, today: useToday() }, OVERVIEW_TABLES);
  const rows = query.data ?? [];

  if (query.error) {
    return <StatusState status="error" onRetry={query.retry} isCompact />;
  }
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section
      title={t("beneficiaries.attention.title")}
      actionLabel={rows.length > MAX_ROW_COUNT && t("common.seeAll", { count: rows.length })}
      onAction={() => navigation.navigate("NeedsAttention")}
    >
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map(({ beneficiary, centre, flags }) => (
          <FlaggedRow
            key={beneficiary.id}
            beneficiary={beneficiary}
            flags={flags.slice(0, 1)}
            centreName={centreIds.length > 1 && centre?.name}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
