import { t } from "../../i18n";
import Section from "../ui/Section";
import TodayCard from "./TodayCard";

/** What is left of a worker's daily tasks, in each centre of listDailyProgress. */
export default function TodaySection({ dailyProgress, hasCentreName }) {
  return (
    <Section title={t("dailyWork.today.title")}>
      {dailyProgress.map((progress) => (
        <TodayCard key={progress.centre.id} progress={progress} hasCentreName={hasCentreName} />
      ))}
    </Section>
  );
}
