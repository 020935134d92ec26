import GreetingBanner from "../../components/home/GreetingBanner";
import InterruptedCaptureNotice from "../../components/home/InterruptedCaptureNotice";
import SyncNotices from "../../components/sync/SyncNotices";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { useProfile } from "../../hooks/useSession";
import AdminOverview from "./AdminOverview";
import StaffOverview from "./StaffOverview";

export default function HomeScreen() {
  const { role } = useProfile();

  return (
    <Screen hasHeader={false}>
      <ScrollContent canPullToSync>
        <GreetingBanner />
        <InterruptedCaptureNotice />
        <SyncNotices />
        {role === "admin" ? <AdminOverview /> : <StaffOverview />}
      </ScrollContent>
    </Screen>
  );
}
