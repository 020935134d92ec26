import { toIndiaDate } from "../../domain/calendar";
import { t } from "../../i18n";
import { formatDate } from "../../utils/dateText";
import { formatPercentage } from "../../utils/reportText";
import TrendChart from "../charts/TrendChart";
import Card from "../ui/Card";
import Text from "../ui/Text";

const MAX_POINT_COUNT = 6;

/** The latest scores of `inspections`, which are newest first. It renders nothing with fewer than two scores. */
export default function ScoreTrendCard({ inspections }) {
  const points = inspections
    .filter(({ score }) => score !== null)
    .slice(0, MAX_POINT_COUNT)
    .reverse()
    .map(({ date, score }) => ({ label: formatDate(toIndiaDate(date), "MMM"), value: score }));

  if (points.length < 2) {
    return null;
  }

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t("monitoring.history.trend", { count: points.length })}
      </Text>
      <TrendChart points={points} formatBarValue={formatPercentage} maxValue={100} />
    </Card>
  );
}
