import HomeHeader from "../../components/home/HomeHeader";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";

export default function HomeScreen() {
  return (
    <Screen hasHeader={false}>
      <ScrollContent canPullToSync>
        <HomeHeader />
        {/* notices */}

        {/* search */}

        {/* region overview */}

        {/* needs attention */}

        {/* visits due */}

        {/* today */}

        {/* inspections due */}

        {/* centres */}
      </ScrollContent>
    </Screen>
  );
}
