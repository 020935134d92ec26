import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";

import { sortByName } from "./nameOrder";
import { normalizeSearchText } from "./normalization";

// The traversals tolerate a cycle, which two offline moves can create until the server refuses one of them.

/** Indexes `regions` once for the functions below. Deleted regions are left out. */
export function buildRegionTree(regions) {
  const sortedRegions = sortByName(regions.filter(({ deleted }) => !deleted));
  const regionsById = keyBy(sortedRegions, "id");
  return {
    regionsById,
    childrenByParentId: groupBy(sortedRegions, "parentId"),
    roots: sortedRegions.filter(({ parentId }) => !regionsById[parentId]),
  };
}

/** Returns the direct sub-regions, by name. */
export function listChildRegions(tree, regionId) {
  return tree.childrenByParentId[regionId] ?? [];
}

/** Returns the regions from the topmost known ancestor down to `regionId`, or [] for an unknown id. */
export function getRegionPath(tree, regionId) {
  const path = [];
  let region = tree.regionsById[regionId];
  while (region && !path.includes(region)) {
    path.unshift(region);
    region = tree.regionsById[region.parentId];
  }
  return path;
}

/** Returns the Set of `regionId` and the ids of all its descendants. */
export function getSubtreeIds(tree, regionId) {
  const ids = new Set([regionId]);
  // A Set's iterator also visits the members added during the loop.
  for (const id of ids) {
    listChildRegions(tree, id).forEach((child) => ids.add(child.id));
  }
  return ids;
}

/** Returns whether another sub-region of `parentId` has this name, ignoring letter case and spacing. */
export function hasSiblingWithName(tree, { id, name, parentId }) {
  const comparableName = normalizeSearchText(name);
  return listChildRegions(tree, parentId).some(
    (sibling) => sibling.id !== id && normalizeSearchText(sibling.name) === comparableName,
  );
}
