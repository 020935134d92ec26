import { getMonth } from "../../domain/calendar";
import { isEmptyFigures } from "../../domain/summary/figures";
import { useReport } from "../../hooks/useReport";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { describeReport } from "../../utils/reportText";
import AttentionSection from "../reports/AttentionSection";
import HeadlineFigures from "../reports/HeadlineFigures";
import UnavailableNotice from "../reports/UnavailableNotice";
import QueryResult from "../ui/QueryResult";
import Section from "../ui/Section";

function RegionSections({ scope }) {
  const month = getMonth(useToday());
  const query = useReport(scope, month);
  const openReportRoute = useReportNavigation({ scope, month });

  return (
    <QueryResult query={query} isInset>
      {(report) =>
        report.centres.length > 0 && (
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
        )
      }
    </QueryResult>
  );
}

/** An administrator's headline figures of the current month, and the centres that need attention. */
export default function RegionOverview() {
  const { role, regionId } = useProfile();
  return role === "admin" ? <RegionSections scope={{ regionId }} /> : null;
}
