import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme";
import Divider from "./Divider";
import Section from "./Section";
import VirtualList from "./VirtualList";

const getId = (item) => item.id;

function flattenSections(sections) {
  return sections.flatMap(({ title, items }) => {
    const rows = items.map((item, index) => ({ item, isFirst: index === 0, isLast: index === items.length - 1 }));
    return title && rows.length > 0 ? [{ title }, ...rows] : rows;
  });
}

/**
 * A virtualized list drawn as white cards: either `items`, or `sections` of `{ title, items }`.
 * `header` and `footer` scroll with it; `empty` shows when there is no item.
 */
export default function CardList({ items, sections, renderRow, getKey = getId, header, footer, empty }) {
  const cells = flattenSections(sections ?? [{ items }]);

  function renderCell({ item: { title, item, isFirst, isLast } }) {
    if (title) {
      return <Section title={title} style={styles.heading} />;
    }
    return (
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {!isFirst && <Divider />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <VirtualList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.title ?? getKey(cell.item)}
      getItemType={(cell) => (cell.title ? "heading" : "row")}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { marginBottom: spacing.sm + 2 },
  cell: { paddingHorizontal: spacing.md + 2, backgroundColor: colors.card },
  firstCell: { paddingTop: spacing.xs, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
