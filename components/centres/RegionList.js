import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import xor from "lodash/xor";
import { useState } from "react";
import { View } from "react-native";

import { normalizeSearchText } from "../../domain/normalization";
import { getRegionPath, listChildRegions } from "../../domain/regionTree";
import { t } from "../../i18n";
import { sizes, spacing } from "../../theme";
import { formatRegionPath } from "../../utils/centreText";
import Divider from "../ui/Divider";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SearchField from "../ui/SearchField";
import StatusState from "../ui/StatusState";

function listVisibleRows(tree, regions, expandedIds, depth = 0) {
  return regions.flatMap((region) => {
    const children = listChildRegions(tree, region.id);
    const isExpanded = expandedIds.includes(region.id);
    const row = { id: region.id, title: region.name, depth, isExpandable: children.length > 0, isExpanded };
    return isExpanded ? [row, ...listVisibleRows(tree, children, expandedIds, depth + 1)] : [row];
  });
}

function listMatchingRows(tree, roots, query) {
  return listVisibleRows(tree, roots, Object.keys(tree.regionsById))
    .filter(({ title }) => normalizeSearchText(title).includes(query))
    .map(({ id, title }) => ({ id, title, subtitle: formatRegionPath(tree, tree.regionsById[id].parentId), depth: 0 }));
}

/** The searchable, collapsible tree below `roots`, for RegionPickerSheet. */
export default function RegionList({ tree, roots, value, allLabel, excludedIds, onSelect }) {
  const [searchText, setSearchText] = useState("");
  const [expandedIds, setExpandedIds] = useState(() => [...roots, ...getRegionPath(tree, value)].map(({ id }) => id));
  const query = normalizeSearchText(searchText);
  const allRows = allLabel ? [{ id: null, title: allLabel, depth: 0 }] : [];
  const rows = query
    ? listMatchingRows(tree, roots, query)
    : [...allRows, ...listVisibleRows(tree, roots, expandedIds)];

  function renderRow({ item: { id, title, subtitle, depth, isExpandable, isExpanded } }) {
    const isSelected = id === value;
    const toggle = isExpandable && (
      <IconButton
        variant="plain"
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        label={t(isExpanded ? "centres.regions.collapse" : "centres.regions.expand", { name: title })}
        onPress={() => setExpandedIds(xor(expandedIds, [id]))}
      />
    );
    return (
      <View style={{ paddingLeft: depth * spacing.lg }}>
        <Row
          role="radio"
          aria-checked={isSelected}
          aria-label={title}
          title={title}
          subtitle={subtitle}
          leading={
            <Icon
              name={isSelected ? "checkmark-circle" : "ellipse-outline"}
              color={isSelected ? "primary" : "inputBorder"}
            />
          }
          action={toggle || <View style={{ width: sizes.touchTarget }} />}
          onPress={() => onSelect(id)}
        />
      </View>
    );
  }

  return (
    <>
      <SearchField placeholder={t("common.search")} value={searchText} onChange={setSearchText} />
      <BottomSheetFlatList
        data={rows.filter(({ id }) => !excludedIds?.includes(id))}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<StatusState status="noResults" isCompact />}
      />
    </>
  );
}
