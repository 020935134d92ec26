import { useNavigation } from "@react-navigation/native";

import { CONFLICT_TABLES, getConflictOverview } from "../../database/syncOverviewRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import QueryResult from "../ui/QueryResult";
import Section from "../ui/Section";
import ConflictCard from "./ConflictCard";

const MAX_CARD_COUNT = 2;

/** The newest of `count` unreviewed conflicts. */
export default function ConflictSection({ count }) {
  const navigation = useNavigation();
  const query = useLiveQuery(getConflictOverview, { maxCount: MAX_CARD_COUNT }, CONFLICT_TABLES);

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
