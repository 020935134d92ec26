import { StyleSheet, View } from "react-native";

import { useRecordHistory } from "../../hooks/useRecordHistory";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Notice from "../ui/Notice";
import Skeleton from "../ui/Skeleton";
import StatusState from "../ui/StatusState";
import VirtualList from "../ui/VirtualList";
import RecordVersionCard from "./RecordVersionCard";

/** `isUnsynced` means that the record has an edit in this phone's queue. */
export default function HistoryList({ collection, recordId, isUnsynced }) {
  const today = useToday();
  const { entries, hasNextPage, isLoading, errorCode, errorMessage, loadPage } = useRecordHistory(collection, recordId);

  const emptyState = (
    <EmptyState picture="clipboard" title={t("admin.history.emptyTitle")} message={t("admin.history.emptyMessage")} />
  );

  function renderFailure() {
    if (errorCode === "offline") return <StatusState status="offline" onRetry={loadPage} />;
    if (errorCode !== "forbidden") return <StatusState status="error" message={errorMessage} onRetry={loadPage} />;
    // The server also refuses a record that it has not received yet.
    return isUnsynced ? emptyState : <StatusState status="notPermitted" />;
  }

  if (entries === null) {
    return errorMessage ? renderFailure() : <Skeleton style={styles.skeleton} />;
  }
  if (entries.length === 0) {
    return emptyState;
  }

  const header = (
    <View style={styles.block}>
      <Notice message={t("admin.history.unsynced")} />
    </View>
  );
  const footer = (
    <View style={styles.block}>
      {errorMessage && <Notice tone="severe" message={errorMessage} />}
      <Button variant="secondary" label={t("admin.history.showEarlier")} isLoading={isLoading} onPress={loadPage} />
    </View>
  );

  return (
    <VirtualList
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <RecordVersionCard entry={item} today={today} />}
      ListHeaderComponent={isUnsynced ? header : null}
      ListFooterComponent={hasNextPage ? footer : null}
      refreshControl={undefined}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: spacing.lg },
  block: { gap: spacing.sm, paddingBottom: spacing.md },
});
