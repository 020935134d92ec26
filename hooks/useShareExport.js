import { useServices } from "./useServices";
import { useSnackbarAction } from "./useSnackbarAction";
import { useToday } from "./useToday";
import { useWorkspace } from "./useWorkspace";

/** Returns an action that builds the file of `exportFile` (see exports/exportFiles.js) for `subject` and shares it. */
export function useShareExport(exportFile, subject) {
  const { database } = useWorkspace();
  const { printing, sharing } = useServices();
  const today = useToday();

  return useSnackbarAction(async () => sharing.shareFile(await exportFile({ database, printing, today }, subject)));
}
