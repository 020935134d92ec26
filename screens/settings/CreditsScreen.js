import TopicCard from "../../components/settings/TopicCard";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { t } from "../../i18n";

export default function CreditsScreen() {
  return (
    <Screen title={t("settings.credits.title")}>
      <ScrollContent>
        <TopicCard textKey="settings.credits.growth" picture="chart" tint="green" />
        <TopicCard textKey="settings.credits.pictures" picture="palette" tint="pink" />
        <TopicCard textKey="settings.credits.fonts" picture="document" tint="blue" />
        <TopicCard textKey="settings.credits.hindi" picture="books" tint="yellow" />
        <TopicCard textKey="settings.credits.software" picture="seedling" tint="teal" />
      </ScrollContent>
    </Screen>
  );
}
