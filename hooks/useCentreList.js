import { useDeferredValue, useMemo } from "react";

import { FIGURE_TABLES, getCentreFigures } from "../database/centreFiguresRepository";
import { getCentreRefusals } from "../database/centreRepository";
import { listRecords } from "../database/recordRepository";
import { buildCentreIndex, filterCentres } from "../domain/centres";
import { getSubtreeIds } from "../domain/regionTree";
import { useLiveQuery } from "./useLiveQuery";
import { useRegionTree } from "./useRegionTree";
import { useToday } from "./useToday";

const loadCentreIndex = async (database) => buildCentreIndex(await listRecords(database, "centres"));

/**
 * Returns the live `query` of all centres and the matching `rows`, each `{ id, centre, figures, isRefused }`.
 * The figures load separately, so the names show without waiting for them.
 */
export function useCentreList(searchText, { regionId, missingFacility, buildingCondition }) {
  const query = useLiveQuery(loadCentreIndex, null, ["centres"]);
  const figuresById = useLiveQuery(getCentreFigures, { today: useToday() }, FIGURE_TABLES).data;
  const refusalsById = useLiveQuery(getCentreRefusals, null, ["sync_queue"]).data;
  const tree = useRegionTree().data;
  const deferredSearchText = useDeferredValue(searchText);

  const rows = useMemo(() => {
    const regionIds = regionId && tree ? getSubtreeIds(tree, regionId) : null;
    const filters = { searchText: deferredSearchText, regionIds, missingFacility, buildingCondition };
    return filterCentres(query.data ?? [], filters).map((centre) => ({
      id: centre.id,
      centre,
      figures: figuresById?.get(centre.id),
      isRefused: Boolean(refusalsById?.[centre.id]),
    }));
  }, [buildingCondition, deferredSearchText, figuresById, missingFacility, query.data, refusalsById, regionId, tree]);

  return { query, rows, tree };
}
