import { countUnsynced } from "../../database/queueRepository";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbarAction } from "../../hooks/useSnackbarAction";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import Row from "../ui/Row";
import SignOutBlockedSheet from "./SignOutBlockedSheet";
import SignOutSheet from "./SignOutSheet";

export default function SignOutRow() {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();

  const signOutRequest = useSnackbarAction(async () => {
    const unsyncedCounts = await countUnsynced(database);
    if (Object.values(unsyncedCounts).some((count) => count > 0)) openSheet(SignOutBlockedSheet, unsyncedCounts);
    else openSheet(SignOutSheet);
  });

  return <Row icon="log-out-outline" title={t("auth.signOut")} onPress={() => signOutRequest.run()} />;
}
