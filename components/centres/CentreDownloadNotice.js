import { useSyncState } from "../../hooks/useSyncState";
import { t } from "../../i18n";
import { formatDownloadProgress } from "../../utils/centreText";
import Notice from "../ui/Notice";

/** The state of useCentreRecords in one notice, for a screen that is of use without the records. */
export default function CentreDownloadNotice({ status, retry }) {
  const recordCount = useSyncState((state) => (state.isSyncing ? state.downloadedRecordCount : 0));
  const retryProps = { tone: "moderate", actionLabel: t("common.tryAgain"), onAction: retry };

  switch (status) {
    case "downloading":
      return (
        <Notice
          icon="cloud-download"
          title={t("centres.download.title")}
          message={formatDownloadProgress(recordCount)}
        />
      );
    case "offline":
      return <Notice icon="cloud-offline" message={t("centres.download.offline")} {...retryProps} />;
    case "error":
      return <Notice message={t("centres.download.failed")} {...retryProps} />;
    default:
      return null;
  }
}
