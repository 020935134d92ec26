import { isEmptyFigures } from "../../domain/summary/figures";
import { t } from "../../i18n";
import { formatMonth } from "../../utils/dateText";
import { NO_BREAK_SPACE } from "../../utils/text";
import EmptyState from "../ui/EmptyState";
import ScrollContent from "../ui/ScrollContent";
import DownloadNotice from "./DownloadNotice";
import ReportOverview from "./ReportOverview";
import UnavailableNotice from "./UnavailableNotice";

function ReportBody({ report, scoreTrendQuery, onChooseMonth }) {
  if (report.centres.length === 0) {
    return <EmptyState picture="house" title={t("reports.noCentres.title")} message={t("reports.noCentres.message")} />;
  }
  if (!isEmptyFigures(report.figures)) {
    return <ReportOverview report={report} scoreTrendQuery={scoreTrendQuery} />;
  }
  const textKey = report.unavailableCount > 0 ? "reports.pending" : "reports.empty";
  return (
    <EmptyState
      picture="chart"
      title={t(`${textKey}.title`, { month: formatMonth(report.month).replace(" ", NO_BREAK_SPACE) })}
      message={t(`${textKey}.message`)}
      actionLabel={t("reports.empty.action")}
      onAction={onChooseMonth}
    />
  );
}

export default function ReportContent({ report, scoreTrendQuery, onChooseMonth }) {
  return (
    <ScrollContent canPullToSync>
      {report.centre && <DownloadNotice centreId={report.centre.id} />}
      {!isEmptyFigures(report.figures) && <UnavailableNotice report={report} />}
      <ReportBody report={report} scoreTrendQuery={scoreTrendQuery} onChooseMonth={onChooseMonth} />
    </ScrollContent>
  );
}
