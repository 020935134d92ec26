import HistoryList from "../../components/admin/HistoryList";
import PermissionGate from "../../components/admin/PermissionGate";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { isRecordQueued } from "../../database/queueRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecord } from "../../hooks/useRecord";
import { t } from "../../i18n";

async function loadQueueState(database, { collection, recordId }) {
  return { isUnsynced: await isRecordQueued(database, collection, recordId) };
}

export default function RecordHistoryScreen({ route }) {
  const { collection, recordId } = route.params;
  const { data: record } = useRecord(collection, recordId);
  const queueQuery = useLiveQuery(loadQueueState, { collection, recordId }, ["sync_queue"]);

  // The key loads the history again once the edit has reached the server.
  const renderHistory = ({ isUnsynced }) => (
    <HistoryList key={String(isUnsynced)} collection={collection} recordId={recordId} isUnsynced={isUnsynced} />
  );

  return (
    <PermissionGate action="viewHistory" title={t("admin.history.title")}>
      <Screen title={t("admin.history.title")} subtitle={record?.name}>
        <QueryResult query={queueQuery}>{renderHistory}</QueryResult>
      </Screen>
    </PermissionGate>
  );
}
