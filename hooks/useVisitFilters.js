import { useFilters } from "./useFilters";

/** Returns `[{ view, centreId }, changeFilters]` of the Visits tab. `view` is "due", "upcoming" or "done". */
export function useVisitFilters() {
  return useFilters("visits", { view: "due", centreId: null });
}
