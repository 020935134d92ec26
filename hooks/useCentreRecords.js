import { useEffect, useState } from "react";

import { listDownloadedCentreIds } from "../database/centreDownloadRepository";
import { getRecord } from "../database/recordRepository";
import { useLiveQuery } from "./useLiveQuery";
import { useServices } from "./useServices";
import { useSyncState } from "./useSyncState";
import { useWorkspace } from "./useWorkspace";

async function getAvailability(database, centreId) {
  const centre = await getRecord(database, "centres", centreId);
  if (!centre || centre.deleted) {
    return "removed";
  }
  return (await listDownloadedCentreIds(database)).includes(centreId) ? "ready" : "absent";
}

/**
 * Makes sure that the phone holds a centre's records, downloading them if it does not. Returns `{ status, retry }`;
 * `status` is "loading", "ready", "downloading", "offline", "error" or "removed".
 */
export function useCentreRecords(centreId) {
  const { syncEngine } = useWorkspace();
  const { crashReports } = useServices();
  const availability = useLiveQuery(getAvailability, centreId, ["centres", "centre_downloads"]);
  const isOnline = useSyncState((state) => state.isOnline);
  const isUnreachable = useSyncState((state) => state.failure === "offline");
  const [attemptCount, setAttemptCount] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState(null);
  const attempt = `${centreId}:${attemptCount}:${isOnline}`;

  useEffect(() => {
    syncEngine
      .downloadCentre(centreId)
      .catch(crashReports.report)
      .then((isHeld) => isHeld || setFailedAttempt(attempt));
  }, [attempt, centreId, crashReports, syncEngine]);

  function getStatus() {
    if (availability.error) return "error";
    if (availability.isLoading) return "loading";
    if (availability.data !== "absent") return availability.data;
    if (!isOnline) return "offline";
    if (failedAttempt !== attempt) return "downloading";
    return isUnreachable ? "offline" : "error";
  }

  function retry() {
    availability.retry();
    setAttemptCount(attemptCount + 1);
  }

  return { status: getStatus(), retry };
}
