import { useSessionState } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSyncState } from "../../hooks/useSyncState";
import { t } from "../../i18n";
import Notice from "../ui/Notice";
import PasswordSheet from "./PasswordSheet";

/** The problems that only the user can solve. It renders nothing when there are none. */
export default function SyncNotices() {
  const { needsPassword } = useSessionState();
  const isClockWrong = useSyncState((state) => state.isClockWrong);
  const { openSheet } = useSheets();

  return (
    <>
      {needsPassword && (
        <Notice
          tone="moderate"
          icon="key"
          title={t("sync.password.title")}
          message={t("sync.password.message")}
          actionLabel={t("sync.password.action")}
          onAction={() => openSheet(PasswordSheet)}
        />
      )}
      {isClockWrong && (
        <Notice tone="moderate" icon="time" title={t("sync.clock.title")} message={t("sync.clock.message")} />
      )}
    </>
  );
}
