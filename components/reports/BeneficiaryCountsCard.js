import { useReportNavigation } from "../../hooks/useReportNavigation";
import BeneficiaryCounts from "../centres/BeneficiaryCounts";
import Card from "../ui/Card";

export default function BeneficiaryCountsCard({ report }) {
  const openReportRoute = useReportNavigation(report);

  return (
    <Card>
      <BeneficiaryCounts
        counts={report.figures.beneficiaries}
        onSelectType={(type) => openReportRoute("ReportFigure", { path: `beneficiaries.${type}` })}
      />
    </Card>
  );
}
