import sumBy from "lodash/sumBy";

import { sortByName } from "../domain/nameOrder";
import { buildRegionTree, getSubtreeIds } from "../domain/regionTree";
import { listRecords } from "./recordRepository";

export const REGION_TABLES = ["regions", "centres", "users"];

export async function loadRegionTree(database) {
  return buildRegionTree(await listRecords(database, "regions"));
}

async function countByRegion(database, table) {
  const rows = await database.query(
    `SELECT region_id AS regionId, count(*) AS rowCount FROM ${table} WHERE deleted = 0 GROUP BY region_id`,
  );
  return Object.fromEntries(rows.map(({ regionId, rowCount }) => [regionId, rowCount]));
}

/**
 * Returns the region with the whole `tree`, its own `centres`, and `countsById`: the `{ regionCount, centreCount,
 * userCount }` below each region of its subtree. Returns null for a region that is deleted or not on the phone.
 */
export async function getRegionOverview(database, { regionId }) {
  const tree = await loadRegionTree(database);
  const region = tree.regionsById[regionId];
  if (!region) return null;

  const centreCounts = await countByRegion(database, "centres");
  const userCounts = await countByRegion(database, "users");
  const countsById = {};
  for (const id of getSubtreeIds(tree, regionId)) {
    const subtreeIds = [...getSubtreeIds(tree, id)];
    countsById[id] = {
      regionCount: subtreeIds.length - 1,
      centreCount: sumBy(subtreeIds, (memberId) => centreCounts[memberId] ?? 0),
      userCount: sumBy(subtreeIds, (memberId) => userCounts[memberId] ?? 0),
    };
  }
  const centres = sortByName(await listRecords(database, "centres", { regionId }));
  return { region, tree, centres, countsById };
}
