import { loadRegionTree } from "../database/regionRepository";
import { useLiveQuery } from "./useLiveQuery";

/** A live query of the regions on this phone, indexed for the functions of domain/regionTree. */
export function useRegionTree() {
  return useLiveQuery(loadRegionTree, null, ["regions"]);
}
