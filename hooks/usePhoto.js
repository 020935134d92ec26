import { useEffect, useState } from "react";

import { RequestError } from "../api/RequestError";
import { loadPhoto } from "../sync/photoFiles";
import { useServices } from "./useServices";
import { useSyncState } from "./useSyncState";
import { useWorkspace } from "./useWorkspace";

const LOADING_RESULT = { status: "loading", uri: null };

/**
 * Returns `{ status, uri, retry }` of a photo, which is downloaded if it is not on the phone. `status` is "loading",
 * "ready", "notOnServer", "offline" or "failed". A missing photo is requested again after each sync.
 */
export function usePhoto(key) {
  const { database, apiClient } = useWorkspace();
  const services = useServices();
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  // A list recycles its rows, so the stored result can belong to another key.
  const currentResult = result?.key === key ? result : LOADING_RESULT;
  const isReady = currentResult.status === "ready";
  const lastSyncedAt = useSyncState((state) => (isReady ? null : state.lastSyncedAt));

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;

    function handleFailure(error) {
      if (!(error instanceof RequestError)) {
        services.crashReports.report(error);
      }
      setResult({ key, uri: null, status: error.code === "offline" ? "offline" : "failed" });
    }

    loadPhoto({ database, apiClient, services, signal }, key).then(
      (uri) => signal.aborted || setResult({ key, uri, status: uri ? "ready" : "notOnServer" }),
      (error) => signal.aborted || handleFailure(error),
    );
    return () => controller.abort();
  }, [apiClient, attemptCount, database, isReady, key, lastSyncedAt, services]);

  function retry() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { status: currentResult.status, uri: currentResult.uri, retry };
}
