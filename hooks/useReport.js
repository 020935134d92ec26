import { REPORT_TABLES, getReport } from "../database/reportRepository";
import { getTrends } from "../database/trendRepository";
import { useLiveQuery } from "./useLiveQuery";
import { useToday } from "./useToday";

/** A live query of the Report of `scope` in `month`. */
export function useReport(scope, month) {
  const today = useToday();
  return useLiveQuery(getReport, { scope, month, today }, REPORT_TABLES);
}

/** A live query of the six-month trends of `scope` that end with `month`. */
export function useTrends({ scope, month, today }, metricNames) {
  return useLiveQuery(getTrends, { scope, month, today, metricNames }, REPORT_TABLES);
}
