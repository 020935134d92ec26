import AboutSection from "../../components/settings/AboutSection";
import AdministrationLinks from "../../components/settings/AdministrationLinks";
import PreferencesSection from "../../components/settings/PreferencesSection";
import ConflictSection from "../../components/sync/ConflictSection";
import RefusedSection from "../../components/sync/RefusedSection";
import SyncNotices from "../../components/sync/SyncNotices";
import SyncStatusCard from "../../components/sync/SyncStatusCard";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { useSyncState } from "../../hooks/useSyncState";
import { t } from "../../i18n";

export default function SyncScreen() {
  const conflictCount = useSyncState((state) => state.conflictCount);
  // pendingPhotoCount includes the refused photos.
  const mayHaveRefusals = useSyncState((state) => state.refusedCount + state.pendingPhotoCount > 0);

  return (
    <Screen title={t("sync.title")}>
      <ScrollContent canPullToSync>
        <SyncNotices />
        <SyncStatusCard />
        {mayHaveRefusals && <RefusedSection />}
        {conflictCount > 0 && <ConflictSection count={conflictCount} />}
        <AdministrationLinks />
        <PreferencesSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
