import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import { formatCount } from "../../utils/text";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

/** An administrator has too many centres for Home, so it leads to the Centres tab. */
export default function RegionCentresSection({ centreCount }) {
  const navigation = useNavigation();

  return (
    <Section title={t("centres.home.regionTitle")}>
      <RowGroup>
        <Row
          leading={<PictureTile picture="house" />}
          title={t("centres.list.count", { count: centreCount, total: formatCount(centreCount) })}
          subtitle={t("centres.home.browse")}
          onPress={() => navigation.navigate("Centres")}
        />
      </RowGroup>
    </Section>
  );
}
