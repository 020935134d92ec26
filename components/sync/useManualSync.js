import { useSessionState } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import PasswordSheet from "./PasswordSheet";

/** Returns the action of a "Sync now" button, which tells the outcome, or asks for the password that sync needs. */
export function useManualSync() {
  const { syncEngine } = useWorkspace();
  const { needsPassword } = useSessionState();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();

  return async () => {
    if (needsPassword) return openSheet(PasswordSheet);
    await syncEngine.syncNow();
    const { failure } = syncEngine.getState();
    showSnackbar(t(failure ? `sync.failures.${failure}` : "sync.finished"), failure ? "warning" : "success");
  };
}
