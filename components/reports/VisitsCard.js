import { t } from "../../i18n";
import { formatCount } from "../../utils/text";
import ProgressBar from "../ui/ProgressBar";
import StatCard from "./StatCard";

export default function VisitsCard({ visits: { done, due }, onPress }) {
  const label = t("reports.overview.visits");
  if (due === 0) {
    return <StatCard label={label} detail={t("reports.overview.noVisitsDue")} onPress={onPress} />;
  }

  const detail = t("reports.overview.ofDue", { total: formatCount(due) });
  return (
    <StatCard label={label} value={formatCount(done)} detail={detail} onPress={onPress}>
      <ProgressBar label={label} value={done} total={due} />
    </StatCard>
  );
}
