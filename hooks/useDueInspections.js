import { getDueInspections } from "../database/inspectionRepository";
import { useLiveQuery } from "./useLiveQuery";
import { useProfile } from "./useSession";
import { useToday } from "./useToday";

export const DUE_INSPECTION_TABLES = ["centres", "centre_downloads", "monitoring_records", "drafts"];

/** A live query of the user's assigned centres that have no inspection this month. */
export function useDueInspections() {
  const { centreIds } = useProfile();
  return useLiveQuery(getDueInspections, { centreIds, today: useToday() }, DUE_INSPECTION_TABLES);
}
