import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { listTimelineItems, TIMELINE_TABLES } from "../../database/timelineRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import AttendanceTimelineItem from "../dailyWork/AttendanceTimelineItem";
import ChipBar from "../ui/ChipBar";
import EmptyState from "../ui/EmptyState";
import QueryResult from "../ui/QueryResult";
import VirtualList from "../ui/VirtualList";
import TimelineItem from "./TimelineItem";

const FILTER_KINDS = ["growth", "pregnancyCheck", "visit", "health", "nutrition", "attendance", "education"];

/** The scrolling body of a beneficiary's record: `header`, the filters, then her entries and visits, newest first. */
export default function Timeline({ beneficiary, header }) {
  const today = useToday();
  const timeline = useLiveQuery(listTimelineItems, { beneficiaryId: beneficiary.id }, TIMELINE_TABLES);
  const [chosenKind, setChosenKind] = useState("all");
  const items = timeline.data ?? [];
  const kinds = FILTER_KINDS.filter((kind) => items.some((item) => item.kind === kind));
  const selectedKind = kinds.includes(chosenKind) ? chosenKind : "all";
  const filterOptions = ["all", ...kinds].map((kind) => ({
    value: kind,
    label: t(`entries.timeline.filters.${kind}`),
  }));

  function renderItem({ item }) {
    const Item = item.kind === "attendance" ? AttendanceTimelineItem : TimelineItem;
    return <Item item={item} beneficiary={beneficiary} today={today} />;
  }

  return (
    <VirtualList
      data={items.filter((item) => selectedKind === "all" || item.kind === selectedKind)}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {kinds.length > 1 && <ChipBar options={filterOptions} value={selectedKind} onChange={setChosenKind} />}
        </View>
      }
      ListEmptyComponent={
        <QueryResult query={timeline} isInset>
          {() => (
            <EmptyState
              isCompact
              picture="seedling"
              title={t("entries.timeline.emptyTitle")}
              message={t("entries.timeline.emptyMessage")}
            />
          )}
        </QueryResult>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
