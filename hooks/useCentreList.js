import { useDeferredValue } from "react";

import { FIGURE_TABLES, getCentreFigures } from "../database/centreFiguresRepository";
import { getCentreRefusals } from "../database/centreRepository";
import { listRecords } from "../database/recordRepository";
import { buildCentreIndex, filterCentres } from "../domain/centres";
import { getSubtreeIds } from "../domain/regionTree";
import { useLiveQuery } from "./useLiveQuery";
import { useRegionTree } from "./useRegionTree";
import { useToday } from "./useToday";

const LIST_TABLES = ["centres", "sync_queue", ...FIGURE_TABLES];

async function loadCentreList(database, { today }) {
  const [centres, figuresById, refusalsById] = await Promise.all([
    listRecords(database, "centres"),
    getCentreFigures(database, { today }),
    getCentreRefusals(database),
  ]);
  return { index: buildCentreIndex(centres), figuresById, refusalsById };
}

/** Returns the live `query` of all centres and the matching `rows`, each `{ id, centre, figures, isRefused }`. */
export function useCentreList(searchText, { regionId, missingFacility, buildingCondition }) {
  const query = useLiveQuery(loadCentreList, { today: useToday() }, LIST_TABLES);
  const tree = useRegionTree().data;
  const deferredSearchText = useDeferredValue(searchText);
  const { index = [], figuresById, refusalsById } = query.data ?? {};

  const regionIds = regionId && tree ? getSubtreeIds(tree, regionId) : null;
  const filters = { searchText: deferredSearchText, regionIds, missingFacility, buildingCondition };
  const rows = filterCentres(index, filters).map((centre) => ({
    id: centre.id,
    centre,
    figures: figuresById.get(centre.id),
    isRefused: Boolean(refusalsById[centre.id]),
  }));

  return { query, rows, totalCount: index.length, tree };
}
