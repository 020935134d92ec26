import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { groupCentresByRegion, toggleIds } from "../../domain/centreSelection";
import { t } from "../../i18n";
import { colors, radii, spacing } from "../../theme";
import { formatItemCount } from "../../utils/adminText";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import SearchField from "../ui/SearchField";
import Sheet from "../ui/Sheet";
import StatusState from "../ui/StatusState";

function buildRows(groups) {
  return groups.flatMap(({ region, centres }) => [
    {
      id: region.id,
      isGroup: true,
      title: t("admin.centreSelection.wholeRegion", { name: region.name }),
      subtitle: formatItemCount("centres", centres.length),
      centreIds: centres.map(({ id }) => id),
    },
    ...centres.map(({ id, name, code }) => ({ id, title: name, subtitle: code, centreIds: [id] })),
  ]);
}

/** Selects among `centres`, grouped by region. Each tap goes to `onChange` at once, so closing loses nothing. */
export default function CentreSelectionSheet({ tree, centres, initialIds, onChange, onClose }) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [searchText, setSearchText] = useState("");
  const rows = buildRows(groupCentresByRegion(tree, centres, searchText));
  const selectedIdSet = new Set(selectedIds);
  const selectedCount = centres.filter(({ id }) => selectedIdSet.has(id)).length;

  function toggleCentres(centreIds) {
    const newIds = toggleIds(selectedIds, centreIds);
    setSelectedIds(newIds);
    onChange(newIds);
  }

  function renderRow({ item: { isGroup, title, subtitle, centreIds } }) {
    const isChecked = centreIds.every((id) => selectedIdSet.has(id));
    return (
      <View style={[styles.row, isGroup && styles.group]}>
        <Row
          role="checkbox"
          aria-checked={isChecked}
          title={title}
          subtitle={subtitle}
          trailing={<Icon name={isChecked ? "checkbox" : "square-outline"} size={26} color="primary" />}
          onPress={() => toggleCentres(centreIds)}
        />
      </View>
    );
  }

  const emptyState = searchText ? (
    <StatusState status="noResults" isCompact />
  ) : (
    <EmptyState
      isCompact
      picture="house"
      title={t("admin.centreSelection.emptyTitle")}
      message={t("admin.centreSelection.emptyMessage")}
    />
  );

  return (
    <Sheet
      isTall
      title={t("admin.centreSelection.title")}
      subtitle={t("admin.centreSelection.selected", { count: selectedCount })}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <SearchField placeholder={t("admin.centreSelection.search")} value={searchText} onChange={setSearchText} />
      <BottomSheetFlatList
        data={rows}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyState}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  group: { borderRadius: radii.small, backgroundColor: colors.primaryTint },
});
