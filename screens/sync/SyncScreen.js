import AboutSection from "../../components/settings/AboutSection";
import AdministrationLinks from "../../components/settings/AdministrationLinks";
import PreferencesSection from "../../components/settings/PreferencesSection";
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
        <AdministrationLinks />
        <PreferencesSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
