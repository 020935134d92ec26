import { hasAnyBeneficiary } from "../../database/beneficiaryListRepository";
import { countCentres, listFirstCentres } from "../../database/centreRepository";
import { DAILY_WORK_TABLES, listDailyProgress } from "../../database/dailyWorkRepository";
import { getDueInspections } from "../../database/inspectionRepository";
import { getReport, REPORT_TABLES } from "../../database/reportRepository";
import { listFlaggedPeople, RISK_TABLES } from "../../database/riskRepository";
import { listDueVisitRows, VISIT_LIST_TABLES } from "../../database/visitListRepository";
import { getMonth } from "../../domain/calendar";
import { hasPermission } from "../../domain/permissions";
import { selectUrgentVisits } from "../../domain/visitSuggestions";
import { DUE_INSPECTION_TABLES } from "../../hooks/useDueInspections";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";

// Home loads all of its sections in one query, so that they appear together and none shifts the layout during a tap.

const MAX_CENTRE_ROW_COUNT = 4;
const STAFF_TABLES = [...RISK_TABLES, ...VISIT_LIST_TABLES, ...DAILY_WORK_TABLES, ...DUE_INSPECTION_TABLES];

async function loadStaffOverview(database, { role, centreIds, today }) {
  const scope = { centreIds, today };
  const [hasBeneficiaries, flaggedPeople, dueInspections, openVisits, dailyProgress, centres] = await Promise.all([
    hasAnyBeneficiary(database),
    listFlaggedPeople(database, scope),
    hasPermission({ role }, "submitMonitoring") ? getDueInspections(database, scope) : null,
    listDueVisitRows(database, scope),
    role === "worker" ? listDailyProgress(database, scope) : [],
    listFirstCentres(database, { limit: MAX_CENTRE_ROW_COUNT, today }),
  ]);
  return {
    hasBeneficiaries,
    flaggedPeople,
    dueInspections,
    dueVisits: selectUrgentVisits(openVisits),
    dailyProgress,
    centres,
  };
}

async function loadAdminOverview(database, { regionId, today }) {
  const [hasBeneficiaries, report, centreCount] = await Promise.all([
    hasAnyBeneficiary(database),
    getReport(database, { scope: { regionId }, month: getMonth(today), today }),
    countCentres(database),
  ]);
  return { hasBeneficiaries, report, centreCount };
}

/** A live query of what Home shows a worker or a supervisor about her assigned centres. */
export function useStaffOverview() {
  const { role, centreIds } = useProfile();
  return useLiveQuery(loadStaffOverview, { role, centreIds, today: useToday() }, STAFF_TABLES);
}

/** A live query of what Home shows an administrator about her region. */
export function useAdminOverview() {
  const { regionId } = useProfile();
  return useLiveQuery(loadAdminOverview, { regionId, today: useToday() }, REPORT_TABLES);
}
