import { getAverageScore } from "../../domain/summary/rates";
import { t } from "../../i18n";
import { formatPercentage } from "../../utils/reportText";
import StatCard from "./StatCard";

export default function AverageScoreCard({ figures, onPress, children }) {
  const score = getAverageScore(figures);

  return (
    <StatCard
      label={t("reports.overview.monitoring")}
      value={score !== null && formatPercentage(score)}
      detail={score === null && t("reports.overview.noScore")}
      onPress={onPress}
    >
      {children}
    </StatCard>
  );
}
