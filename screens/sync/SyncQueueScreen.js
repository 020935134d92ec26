import UnsyncedRow from "../../components/sync/UnsyncedRow";
import Button from "../../components/ui/Button";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import Footer from "../../components/ui/Footer";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getUnsyncedItems, UNSYNCED_ITEM_TABLES } from "../../database/syncOverviewRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRetryRefused } from "../../hooks/useRetryRefused";
import { t } from "../../i18n";

export default function SyncQueueScreen() {
  const query = useLiveQuery(getUnsyncedItems, null, UNSYNCED_ITEM_TABLES);
  const retry = useRetryRefused();

  return (
    <Screen title={t("sync.queue.title")}>
      <QueryResult query={query}>
        {({ refusedItems, waitingRecords, waitingPhotos, names }) => (
          <>
            <CardList
              sections={[
                { title: t("sync.queue.refused"), items: refusedItems },
                { title: t("sync.queue.records"), items: waitingRecords },
                { title: t("sync.queue.photos"), items: waitingPhotos },
              ]}
              renderRow={(item) => <UnsyncedRow item={item} names={names} />}
              empty={
                <EmptyState picture="celebration" title={t("sync.synced")} message={t("sync.queue.emptyMessage")} />
              }
            />
            {refusedItems.length > 1 && (
              <Footer>
                <Button label={t("sync.queue.retryAll")} icon="sync" onPress={() => retry.run(refusedItems)} />
              </Footer>
            )}
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
