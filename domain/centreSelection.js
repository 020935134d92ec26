import difference from "lodash/difference";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import union from "lodash/union";

import { getNameSortKey, sortByName } from "./nameOrder";
import { normalizeSearchText } from "./normalization";

/** Returns `[{ region, centres }]` by name. `query` matches a centre's name or code, or the name of its region. */
export function groupCentresByRegion(tree, centres, query) {
  const text = normalizeSearchText(query);
  const isMatch = (...values) => !text || normalizeSearchText(values.join(" ")).includes(text);
  const groups = Object.entries(groupBy(centres, "regionId")).map(([regionId, regionCentres]) => {
    const region = tree.regionsById[regionId] ?? { id: regionId, name: "" };
    const matches = isMatch(region.name)
      ? regionCentres
      : regionCentres.filter(({ name, code }) => isMatch(name, code));
    return { region, centres: sortByName(matches) };
  });
  return sortBy(
    groups.filter((group) => group.centres.length > 0),
    ({ region }) => getNameSortKey(region),
  );
}

/** Adds all of `ids` to `selectedIds`, or removes them if all are selected already. */
export function toggleIds(selectedIds, ids) {
  return difference(ids, selectedIds).length === 0 ? difference(selectedIds, ids) : union(selectedIds, ids);
}
