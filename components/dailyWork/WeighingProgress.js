import { listUnmeasuredChildren } from "../../domain/weighingRound";
import { t } from "../../i18n";
import LabelledProgressBar from "../charts/LabelledProgressBar";

export default function WeighingProgress({ rows, trailing }) {
  const totalCount = rows.length;
  const measuredCount = totalCount - listUnmeasuredChildren(rows).length;
  const label = t("dailyWork.weighing.progress", { measuredCount, totalCount });
  return <LabelledProgressBar label={label} value={measuredCount} total={totalCount} trailing={trailing} />;
}
