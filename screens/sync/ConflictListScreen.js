import { StyleSheet, View } from "react-native";

import ConflictCard from "../../components/sync/ConflictCard";
import EmptyState from "../../components/ui/EmptyState";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import VirtualList from "../../components/ui/VirtualList";
import { CONFLICT_TABLES, getConflictOverview } from "../../database/syncOverviewRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import { spacing } from "../../theme";

export default function ConflictListScreen() {
  const query = useLiveQuery(getConflictOverview, {}, CONFLICT_TABLES);

  return (
    <Screen title={t("sync.conflicts.title")}>
      <QueryResult query={query}>
        {({ conflicts, names }) => (
          <VirtualList
            data={conflicts}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                {/* The list recycles cells; the key keeps one conflict's choices from passing to another. */}
                <ConflictCard key={item.id} conflict={item} names={names} />
              </View>
            )}
            ListEmptyComponent={
              <EmptyState
                picture="celebration"
                title={t("sync.conflicts.emptyTitle")}
                message={t("sync.conflicts.emptyMessage")}
              />
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
});
