import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";

import { sortByName } from "../nameOrder";
import { getRegionPath, getSubtreeIds, listChildRegions } from "../regionTree";

/**
 * What a report covers: one centre, a region with its sub-regions, or with neither id all of the user's centres.
 *
 * @typedef {{ centreId?: string, regionId?: string }} ReportScope
 */

export function listScopeCentres(centres, tree, { centreId, regionId }) {
  if (centreId) return centres.filter(({ id }) => id === centreId);
  if (!regionId) return centres;
  const regionIds = getSubtreeIds(tree, regionId);
  return centres.filter((centre) => regionIds.has(centre.regionId));
}

/** Returns the deepest region that contains all of `centres`, or null if there is none. */
export function findCommonRegion(centres, tree) {
  const paths = [...new Set(centres.map(({ regionId }) => regionId))].map((id) => getRegionPath(tree, id));
  const sharedRegions = (paths[0] ?? []).filter((region) => paths.every((path) => path.includes(region)));
  return sharedRegions[sharedRegions.length - 1] ?? null;
}

/**
 * Returns the next level of a drill-down as `[{ id, scope, name, centreIds }]`: sub-regions, then the centres that belong
 * to none of them. A level with a single region is skipped, since it would repeat the same figures.
 */
export function listAreas(centres, tree) {
  const commonRegion = findCommonRegion(centres, tree);
  const centresByRegionId = groupBy(centres, "regionId");
  const regionAreas = (commonRegion ? listChildRegions(tree, commonRegion.id) : tree.roots).map(({ id, name }) => ({
    id,
    scope: { regionId: id },
    name,
    centreIds: [...getSubtreeIds(tree, id)]
      .flatMap((regionId) => centresByRegionId[regionId] ?? [])
      .map(({ id }) => id),
  }));
  const coveredIds = new Set(regionAreas.flatMap(({ centreIds }) => centreIds));
  const centreAreas = centres
    .filter(({ id }) => !coveredIds.has(id))
    .map(({ id, name }) => ({ id, scope: { centreId: id }, name, centreIds: [id] }));
  return [...regionAreas.filter(({ centreIds }) => centreIds.length > 0), ...sortByName(centreAreas)];
}

/** Returns the regions that hold some but not all of `centres`, by name. */
export function listFilterRegions(centres, tree) {
  const countsByRegionId = countBy(
    centres.flatMap(({ regionId }) => getRegionPath(tree, regionId)),
    "id",
  );
  return Object.values(tree.regionsById).filter(({ id }) => countsByRegionId[id] < centres.length);
}
