import TopicCard from "../../components/settings/TopicCard";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { t } from "../../i18n";

export default function PrivacyScreen() {
  return (
    <Screen title={t("settings.privacy.title")}>
      <ScrollContent>
        <TopicCard textKey="settings.privacy.collected" picture="clipboard" tint="blue" />
        <TopicCard textKey="settings.privacy.access" picture="supervisor" tint="violet" />
        <TopicCard textKey="settings.privacy.location" picture="pin" tint="pink" />
        <TopicCard textKey="settings.privacy.phone" picture="lock" tint="yellow" />
        <TopicCard textKey="settings.privacy.crashes" picture="warning" tint="grey" />
      </ScrollContent>
    </Screen>
  );
}
