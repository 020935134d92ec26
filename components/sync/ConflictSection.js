import { useNavigation } from "@react-navigation/native";

import { CONFLICT_TABLES, getConflictOverview } from "../../database/syncOverviewRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSyncState } from "../../hooks/useSyncState";
import { t } from "../../i18n";
import QueryResult from "../ui/QueryResult";
import Section from "../ui/Section";
import ConflictCard from "./ConflictCard";

const MAX_CARD_COUNT = 2;

export default function ConflictSection() {
  const navigation = useNavigation();
  const count = useSyncState((state) => state.conflictCount);
  const query = useLiveQuery(getConflictOverview, { maxCount: MAX_CARD_COUNT }, CONFLICT_TABLES);

  if (count === 0) {
    return null;
  }
  return (
    <Section
      title={t("sync.conflicts.count", { count })}
      actionLabel={count > MAX_CARD_COUNT && t("common.seeAll", { count })}
      onAction={() => navigation.navigate("ConflictList")}
    >
      <QueryResult query={query} isInset>
        {({ conflicts, names }) =>
          conflicts.map((conflict) => <ConflictCard key={conflict.id} conflict={conflict} names={names} />)
        }
      </QueryResult>
    </Section>
  );
}
