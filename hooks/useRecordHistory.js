import { useEffect, useEffectEvent, useState } from "react";

import { loadHistoryPage } from "../sync/recordHistory";
import { formatAdminError } from "../utils/adminText";
import { useAction } from "./useAction";
import { useSyncState } from "./useSyncState";
import { useWorkspace } from "./useWorkspace";

/**
 * Loads the history of a record from the server, a page per `loadPage` call. The first page loads by itself, again
 * when the connection returns. `entries` is null until then.
 */
export function useRecordHistory(collection, recordId) {
  const workspace = useWorkspace();
  const isOnline = useSyncState((state) => state.isOnline);
  const [{ entries, nextCursor }, setHistory] = useState({ entries: null, nextCursor: null });
  const [errorCode, setErrorCode] = useState(null);

  async function appendPage() {
    try {
      const page = await loadHistoryPage(workspace, { collection, recordId, cursor: nextCursor });
      setHistory({ ...page, entries: [...(entries ?? []), ...page.entries] });
    } catch (error) {
      setErrorCode(error.code);
      throw error;
    }
  }

  const { run, isRunning, errorMessage } = useAction(appendPage, { formatError: formatAdminError });
  const loadFirstPage = useEffectEvent(() => entries === null && run());

  useEffect(() => {
    loadFirstPage();
  }, [isOnline]);

  return { entries, hasNextPage: nextCursor !== null, isLoading: isRunning, errorCode, errorMessage, loadPage: run };
}
