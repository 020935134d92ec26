import AboutSection from "../../components/settings/AboutSection";
import AdministrationSection from "../../components/settings/AdministrationSection";
import SettingsSection from "../../components/settings/SettingsSection";
import ConflictSection from "../../components/sync/ConflictSection";
import RefusedSection from "../../components/sync/RefusedSection";
import SyncNotices from "../../components/sync/SyncNotices";
import SyncStatusCard from "../../components/sync/SyncStatusCard";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { t } from "../../i18n";

export default function SyncScreen() {
  return (
    <Screen title={t("sync.title")}>
      <ScrollContent canPullToSync>
        <SyncNotices />
        <SyncStatusCard />
        <RefusedSection />
        <ConflictSection />
        <AdministrationSection />
        <SettingsSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
