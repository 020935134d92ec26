import { countUnsynced } from "../../database/queueRepository";
import { useAction } from "../../hooks/useAction";
import { useSheets } from "../../hooks/useSheets";
import { useToast } from "../../hooks/useToast";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import Row from "../ui/Row";
import SignOutBlockedSheet from "./SignOutBlockedSheet";
import SignOutSheet from "./SignOutSheet";

export default function SignOutRow() {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showToast } = useToast();

  const signOutRequest = useAction(
    async () => {
      const unsyncedCounts = await countUnsynced(database);
      if (Object.values(unsyncedCounts).some((count) => count > 0)) openSheet(SignOutBlockedSheet, unsyncedCounts);
      else openSheet(SignOutSheet);
    },
    { onError: (message) => showToast(message, "error") },
  );

  return <Row icon="log-out-outline" title={t("auth.signOut")} onPress={() => signOutRequest.run()} />;
}
