import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatBriefDate } from "../../utils/dateText";
import { joinParts } from "../../utils/text";
import ProgressRing from "../ui/ProgressRing";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";

function formatScoreChange({ latestScore, previousScore }) {
  const change = Math.round(latestScore) - Math.round(previousScore ?? latestScore);
  if (change === 0) {
    return null;
  }
  return t(change > 0 ? "centres.detail.scoreUp" : "centres.detail.scoreDown", { count: Math.abs(change) });
}

export default function LatestScoreCard({ figures, onPress }) {
  const today = useToday();
  const subtitle = figures.latestInspectionDate
    ? joinParts(formatBriefDate(figures.latestInspectionDate, today), formatScoreChange(figures))
    : t("centres.detail.notInspected");

  return (
    <RowGroup>
      <Row
        leading={<ProgressRing percentage={figures.latestScore} />}
        title={t("centres.detail.latestMonitoring")}
        subtitle={subtitle}
        onPress={onPress}
      />
    </RowGroup>
  );
}
