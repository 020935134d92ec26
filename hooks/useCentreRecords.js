import { useEffect, useState } from "react";

import { useRecord } from "./useRecord";
import { useServices } from "./useServices";
import { useProfile } from "./useSession";
import { useSyncState } from "./useSyncState";
import { useWorkspace } from "./useWorkspace";

/**
 * Makes sure that the phone holds a centre's records, downloading them if it does not. Returns `{ status, retry }`;
 * `status` is "loading", "ready", "downloading", "offline", "error" or "removed".
 */
export function useCentreRecords(centreId) {
  const { syncEngine } = useWorkspace();
  const { crashReports } = useServices();
  const centreQuery = useRecord("centres", centreId);
  const isAssigned = useProfile().centreIds.includes(centreId);
  const isDownloaded = useSyncState((state) => state.downloadedCentreIds.includes(centreId));
  const isOnline = useSyncState((state) => state.isOnline);
  const isUnreachable = useSyncState((state) => state.failure === "offline");
  const [attemptCount, setAttemptCount] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState(null);
  const attempt = `${centreId}:${attemptCount}:${isOnline}`;
  // Any other centre stays on the phone only while it is among the most recently opened.
  const isPermanent = isAssigned && isDownloaded;

  useEffect(() => {
    if (!isPermanent) {
      syncEngine
        .downloadCentre(centreId)
        .catch(crashReports.report)
        .then((isHeld) => isHeld || setFailedAttempt(attempt));
    }
  }, [attempt, centreId, crashReports, isPermanent, syncEngine]);

  function getStatus() {
    if (centreQuery.error) return "error";
    if (centreQuery.data === null || centreQuery.data?.deleted) return "removed";
    if (isDownloaded) return "ready";
    if (centreQuery.isLoading) return "loading";
    if (!isOnline) return "offline";
    if (failedAttempt !== attempt) return "downloading";
    return isUnreachable ? "offline" : "error";
  }

  function retry() {
    centreQuery.retry();
    setAttemptCount(attemptCount + 1);
  }

  return { status: getStatus(), retry };
}
