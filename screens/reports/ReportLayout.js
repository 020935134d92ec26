import ReportContent from "../../components/reports/ReportContent";
import Chip from "../../components/ui/Chip";
import ChipBar from "../../components/ui/ChipBar";
import IconButton from "../../components/ui/IconButton";
import OptionSheet from "../../components/ui/OptionSheet";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { toIndiaDate } from "../../domain/calendar";
import { listReportMonths } from "../../domain/summary/period";
import { useTrends } from "../../hooks/useReport";
import { useSheets } from "../../hooks/useSheets";
import { useSyncState } from "../../hooks/useSyncState";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatMonth, formatTime, formatTimestamp } from "../../utils/dateText";
import { NO_BREAK_SPACE } from "../../utils/text";
import ShareReportSheet from "./ShareReportSheet";

function describeLastSync(lastSyncedAt, today) {
  const isToday = toIndiaDate(lastSyncedAt) === today;
  const time = isToday
    ? t("reports.todayAt", { time: formatTime(lastSyncedAt) })
    : formatTimestamp(lastSyncedAt, today);
  return t("reports.asOfSync", { time: time.replaceAll(" ", NO_BREAK_SPACE) });
}

/** The header, month chip and content of the Reports tab or an area's report. `query` is useReport(scope, month). */
export default function ReportLayout({ title, query, scope, month, onChangeMonth, scopeChip }) {
  const { openSheet } = useSheets();
  const today = useToday();
  const scoreTrendQuery = useTrends({ scope, month, today }, ["score"]);
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  // The previous figures must not show under the new month or scope.
  const report = query.hasPreviousData ? null : query.data;

  function chooseMonth() {
    const options = listReportMonths(today)
      .reverse()
      .map((value) => ({ value, label: formatMonth(value) }));
    openSheet(OptionSheet, { title: t("reports.chooseMonth"), options, value: month, onSelect: onChangeMonth });
  }

  return (
    <Screen
      title={title}
      subtitle={lastSyncedAt && describeLastSync(lastSyncedAt, today)}
      actions={
        report?.centres.length > 0 && (
          <IconButton
            icon="share-outline"
            label={t("exports.shareReport")}
            onPress={() => openSheet(ShareReportSheet, { report })}
          />
        )
      }
      toolbar={
        <ChipBar>
          <Chip icon="calendar-outline" label={formatMonth(month)} onPress={chooseMonth} />
          {scopeChip}
        </ChipBar>
      }
    >
      <QueryResult query={{ ...query, isLoading: !report }}>
        {() => <ReportContent report={report} scoreTrendQuery={scoreTrendQuery} onChooseMonth={chooseMonth} />}
      </QueryResult>
    </Screen>
  );
}
