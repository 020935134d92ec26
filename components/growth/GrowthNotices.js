import { getWeightTrend } from "../../domain/growthHistory";
import { listEntriesOfKind } from "../../domain/records";
import { t } from "../../i18n";
import { formatTrendDate } from "../../utils/growthText";
import Notice from "../ui/Notice";

/** Warns of oedema at the latest measurement, and of weight that is flat or falling. */
export default function GrowthNotices({ entries, today }) {
  const trend = getWeightTrend(entries);

  if (listEntriesOfKind(entries, "growth").at(-1)?.data.hasOedema) {
    return (
      <Notice
        tone="severe"
        title={t("growth.results.oedema.severe.title")}
        message={t("growth.results.oedema.severe.advice")}
      />
    );
  }
  if (!trend || trend.direction === "rising") {
    return null;
  }
  return (
    <Notice
      tone="moderate"
      title={t(`growth.faltering.${trend.direction}`, { date: formatTrendDate(trend, today) })}
      message={t("growth.faltering.advice")}
    />
  );
}
