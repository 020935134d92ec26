import { useAction } from "./useAction";
import { useServices } from "./useServices";
import { useToast } from "./useToast";
import { useToday } from "./useToday";
import { useWorkspace } from "./useWorkspace";

/** Returns an action that builds the file of `exportFile` (see exports/exportFiles.js) for `subject` and shares it. */
export function useShareExport(exportFile, subject) {
  const { database } = useWorkspace();
  const { printing, sharing } = useServices();
  const { showToast } = useToast();
  const today = useToday();

  return useAction(async () => sharing.shareFile(await exportFile({ database, printing, today }, subject)), {
    onError: (message) => showToast(message, "error"),
  });
}
