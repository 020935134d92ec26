import { getMeasuringCoverage } from "../../domain/summary/rates";
import { useReportNavigation } from "../../hooks/useReportNavigation";
import { t } from "../../i18n";
import { formatPercentage } from "../../utils/reportText";
import { formatCount } from "../../utils/text";
import Columns from "../ui/Columns";
import ProgressBar from "../ui/ProgressBar";
import AverageScoreCard from "./AverageScoreCard";
import BeneficiaryCountsCard from "./BeneficiaryCountsCard";
import StatCard from "./StatCard";
import VisitsCard from "./VisitsCard";

export default function HeadlineFigures({ report }) {
  const openReportRoute = useReportNavigation(report);
  const { figures } = report;
  const { measured, notMeasured, severe } = figures.growth;
  const noMeasurementText = measured === 0 && t("reports.headlines.notMeasured");

  return (
    <>
      <BeneficiaryCountsCard report={report} />
      <Columns>
        <StatCard
          label={t("reports.overview.severe")}
          value={measured > 0 && formatCount(severe)}
          detail={noMeasurementText}
          color={severe > 0 ? "severe" : "text"}
          onPress={() => openReportRoute("ReportFigure", { path: "growth.severe" })}
        />
        <StatCard
          label={t("reports.overview.measured")}
          value={measured > 0 && formatPercentage(getMeasuringCoverage(figures))}
          detail={noMeasurementText}
          onPress={() => openReportRoute("ReportTopic", { topic: "growth" })}
        >
          <ProgressBar label={t("reports.overview.measured")} value={measured} total={measured + notMeasured} />
        </StatCard>
      </Columns>
      <Columns>
        <VisitsCard visits={figures.visits} onPress={() => openReportRoute("ReportTopic", { topic: "visits" })} />
        <AverageScoreCard figures={figures} onPress={() => openReportRoute("ReportTopic", { topic: "monitoring" })} />
      </Columns>
    </>
  );
}
