import { useNavigation } from "@react-navigation/native";

import { getUnsyncedItems, UNSYNCED_ITEM_TABLES } from "../../database/syncOverviewRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import StatusState from "../ui/StatusState";
import UnsyncedRow from "./UnsyncedRow";

const MAX_ROW_COUNT = 3;

export default function RefusedSection() {
  const navigation = useNavigation();
  const query = useLiveQuery(getUnsyncedItems, null, UNSYNCED_ITEM_TABLES);
  const { refusedItems = [], names } = query.data ?? {};
  const count = refusedItems.length;

  if (query.error) {
    return <StatusState status="error" onRetry={query.retry} isCompact />;
  }
  if (count === 0) {
    return null;
  }
  return (
    <Section
      title={t("sync.queue.refused")}
      actionLabel={count > MAX_ROW_COUNT && t("common.seeAll", { count })}
      onAction={() => navigation.navigate("SyncQueue")}
    >
      <RowGroup>
        {refusedItems.slice(0, MAX_ROW_COUNT).map((item) => (
          <UnsyncedRow key={item.id} item={item} names={names} />
        ))}
      </RowGroup>
    </Section>
  );
}
