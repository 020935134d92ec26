import { FIGURE_TABLES, getCentreFigures } from "../../database/centreFiguresRepository";
import { getCentrePeople, getCentreRefusals } from "../../database/centreRepository";
import { getRecord } from "../../database/recordRepository";
import { loadRegionTree } from "../../database/regionRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";

const TABLES = [...FIGURE_TABLES, "centres", "regions", "users", "sync_queue"];

async function loadCentreProfile(database, { centreId, today }) {
  const centre = await getRecord(database, "centres", centreId);
  if (!centre || centre.deleted) return null;

  const [figuresById, refusalsById, regionTree, people] = await Promise.all([
    getCentreFigures(database, { centreId, today }),
    getCentreRefusals(database),
    loadRegionTree(database),
    getCentrePeople(database, { centreId, updatedBy: centre.updatedBy }),
  ]);
  return {
    centre,
    figures: figuresById.get(centreId),
    refusal: refusalsById[centreId],
    regionTree,
    ...people,
  };
}

/**
 * A live query of `{ centre, figures, refusal, regionTree, staff, editorName }`. Its data is null for a missing or
 * deleted centre.
 */
export function useCentreProfile(centreId) {
  return useLiveQuery(loadCentreProfile, { centreId, today: useToday() }, TABLES);
}
