import { DAILY_WORK_TABLES, listDailyProgress } from "../../database/dailyWorkRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import Section from "../ui/Section";
import StatusState from "../ui/StatusState";
import TodayCard from "./TodayCard";

/** What is left of a worker's daily jobs, in each of her centres that has beneficiaries. */
export default function TodaySection() {
  const profile = useProfile();
  const centreIds = profile.role === "worker" ? profile.centreIds : [];
  const query = useLiveQuery(listDailyProgress, { centreIds, today: useToday() }, DAILY_WORK_TABLES);

  if (query.error) {
    return <StatusState status="error" onRetry={query.retry} isCompact />;
  }
  if (!query.data?.length) {
    return null;
  }

  return (
    <Section title={t("dailyWork.today.title")}>
      {query.data.map((progress) => (
        <TodayCard key={progress.centre.id} progress={progress} hasCentreName={centreIds.length > 1} />
      ))}
    </Section>
  );
}
