import { retryRefusedItems } from "../database/syncOverviewRepository";
import { t } from "../i18n";
import { useToast } from "./useToast";
import { useToastAction } from "./useToastAction";
import { useWorkspace } from "./useWorkspace";

/** An action whose `run(items)` queues refused records and photos again and starts a sync. */
export function useRetryRefused({ onQueued } = {}) {
  const { database, syncEngine } = useWorkspace();
  const { showToast } = useToast();

  async function retryItems(items) {
    await retryRefusedItems(database, items);
    syncEngine.syncNow();
    showToast(t("sync.refusal.retrying"));
    onQueued?.();
  }

  return useToastAction(retryItems);
}
