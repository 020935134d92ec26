import { isEmptyFigures } from "../../domain/summary/figures";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { t } from "../../i18n";
import { describeReport } from "../../utils/reportText";
import AttentionSection from "../reports/AttentionSection";
import HeadlineFigures from "../reports/HeadlineFigures";
import UnavailableNotice from "../reports/UnavailableNotice";
import Section from "../ui/Section";

/** The headline figures of an administrator's `report`, and the centres that need attention. */
export default function RegionOverview({ report }) {
  const openReportRoute = useReportNavigation(report);

  return (
    <>
      <Section
        title={describeReport(report)}
        actionLabel={t("reports.home.action")}
        onAction={() => openReportRoute("AreaReport")}
      >
        <UnavailableNotice report={report} />
        {!isEmptyFigures(report.figures) && <HeadlineFigures report={report} />}
      </Section>
      <AttentionSection report={report} />
    </>
  );
}
