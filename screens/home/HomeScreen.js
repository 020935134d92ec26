import BeneficiarySearchButton from "../../components/home/BeneficiarySearchButton";
import HomeHeader from "../../components/home/HomeHeader";
import NeedsAttentionSection from "../../components/home/NeedsAttentionSection";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";

export default function HomeScreen() {
  return (
    <Screen hasHeader={false}>
      <ScrollContent canPullToSync>
        <HomeHeader />
        {/* notices */}

        <BeneficiarySearchButton />

        {/* region overview */}

        <NeedsAttentionSection />

        {/* visits due */}

        {/* today */}

        {/* inspections due */}

        {/* centres */}
      </ScrollContent>
    </Screen>
  );
}
