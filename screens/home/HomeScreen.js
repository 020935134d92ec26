import AdministrationSection from "../../components/home/AdministrationSection";
import BeneficiarySearchButton from "../../components/home/BeneficiarySearchButton";
import CentresSection from "../../components/home/CentresSection";
import DueInspectionsSection from "../../components/home/DueInspectionsSection";
import DueVisitsSection from "../../components/home/DueVisitsSection";
import GreetingBanner from "../../components/home/GreetingBanner";
import InterruptedCaptureNotice from "../../components/home/InterruptedCaptureNotice";
import NeedsAttentionSection from "../../components/home/NeedsAttentionSection";
import RegionOverview from "../../components/home/RegionOverview";
import TodaySection from "../../components/home/TodaySection";
import SyncNotices from "../../components/sync/SyncNotices";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";

export default function HomeScreen() {
  return (
    <Screen hasHeader={false}>
      <ScrollContent canPullToSync>
        <GreetingBanner />
        <InterruptedCaptureNotice />
        <SyncNotices />
        <BeneficiarySearchButton />
        <RegionOverview />
        <NeedsAttentionSection />
        <DueInspectionsSection />
        <DueVisitsSection />
        <TodaySection />
        <CentresSection />
        <AdministrationSection />
      </ScrollContent>
    </Screen>
  );
}
