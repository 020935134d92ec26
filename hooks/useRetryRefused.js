import { retryRefusedItems } from "../database/syncOverviewRepository";
import { t } from "../i18n";
import { useSnackbar } from "./useSnackbar";
import { useSnackbarAction } from "./useSnackbarAction";
import { useWorkspace } from "./useWorkspace";

/** An action whose `run(items)` queues refused records and photos again and starts a sync. */
export function useRetryRefused({ onQueued } = {}) {
  const { database, syncEngine } = useWorkspace();
  const { showSnackbar } = useSnackbar();

  async function retryItems(items) {
    await retryRefusedItems(database, items);
    syncEngine.syncNow();
    showSnackbar(t("sync.refusal.retrying"));
    onQueued?.();
  }

  return useSnackbarAction(retryItems);
}
