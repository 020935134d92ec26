import { useCentreRecords } from "../../hooks/useCentreRecords";
import { useSyncState } from "../../hooks/useSyncState";
import { t } from "../../i18n";
import { formatDownloadProgress } from "../../utils/centreText";
import Notice from "../ui/Notice";

/** Downloads the records of a centre that the phone does not hold. The server's figures stay readable meanwhile. */
export default function DownloadNotice({ centreId }) {
  const { status, retry } = useCentreRecords(centreId);
  const recordCount = useSyncState((state) => (state.isSyncing ? state.downloadedRecordCount : 0));

  if (status === "downloading") {
    return (
      <Notice
        icon="cloud-download-outline"
        title={t("centres.download.title")}
        message={formatDownloadProgress(recordCount)}
      />
    );
  }
  if (status === "offline") {
    return <Notice icon="cloud-offline-outline" message={t("reports.download.offline")} />;
  }
  if (status === "error") {
    return (
      <Notice
        tone="moderate"
        message={t("reports.download.failed")}
        actionLabel={t("common.tryAgain")}
        onAction={retry}
      />
    );
  }
  return null;
}
