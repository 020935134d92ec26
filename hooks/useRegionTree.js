import { listRecords } from "../database/recordRepository";
import { buildRegionTree } from "../domain/regionTree";
import { useLiveQuery } from "./useLiveQuery";

const loadRegionTree = async (database) => buildRegionTree(await listRecords(database, "regions"));

/** A live query of the regions on this phone, indexed for the functions of domain/regionTree. */
export function useRegionTree() {
  return useLiveQuery(loadRegionTree, null, ["regions"]);
}
