import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import AttendanceTimelineItem from "../dailyWork/AttendanceTimelineItem";
import ChipBar from "../ui/ChipBar";
import EmptyState from "../ui/EmptyState";
import VirtualList from "../ui/VirtualList";
import TimelineItem from "./TimelineItem";

const FILTER_KINDS = ["growth", "pregnancyCheck", "visit", "health", "nutrition", "attendance", "education"];

/**
 * The scrolling body of a beneficiary's record: `header`, the filters, then the `items` of listTimelineItems.
 * A `panel` replaces the filters and items inside the same list, which keeps the header mounted and its scroll offset.
 */
export default function Timeline({ items, beneficiary, today, header, panel }) {
  const [chosenKind, setChosenKind] = useState("all");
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
      data={panel ? [] : items.filter((item) => selectedKind === "all" || item.kind === selectedKind)}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {!panel && kinds.length > 1 && (
            <ChipBar options={filterOptions} value={selectedKind} onChange={setChosenKind} />
          )}
        </View>
      }
      ListEmptyComponent={
        panel ?? (
          <EmptyState
            isCompact
            picture="seedling"
            title={t("entries.timeline.emptyTitle")}
            message={t("entries.timeline.emptyMessage")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
