import { View } from "react-native";

import ShareRow from "../../components/exports/ShareRow";
import Sheet from "../../components/ui/Sheet";
import { listDownloadedCentreIds } from "../../database/centreDownloadRepository";
import { exportAttendanceRegister, exportProgressReport, exportReportWorkbook } from "../../exports/exportFiles";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import { describeReport } from "../../utils/reportText";

export default function ShareReportSheet({ report }) {
  const heldCentreIds = useLiveQuery(listDownloadedCentreIds, null, ["centre_downloads"]).data ?? [];
  const centreId = report.centre?.id;

  return (
    <Sheet title={t("exports.shareReport")} subtitle={describeReport(report)}>
      <View>
        <ShareRow
          title={t("exports.progressReport")}
          subtitle={t("exports.progressReportHint")}
          picture="document"
          tint="blue"
          exportFile={exportProgressReport}
          subject={report}
        />
        {heldCentreIds.includes(centreId) && (
          <ShareRow
            title={t("exports.attendanceRegister")}
            subtitle={t("exports.attendanceRegisterHint")}
            picture="calendar"
            tint="yellow"
            exportFile={exportAttendanceRegister}
            subject={{ centreId, month: report.month }}
          />
        )}
        <ShareRow
          title={t("exports.workbook")}
          subtitle={t("exports.workbookHint")}
          picture="chart"
          tint="green"
          exportFile={exportReportWorkbook}
          subject={report}
        />
      </View>
    </Sheet>
  );
}
