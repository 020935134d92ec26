import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

const LINKS = [
  { route: "DailyRegister", textKey: "centres.detail.register", picture: "meal", tint: "yellow" },
  { route: "WeighingRound", textKey: "centres.detail.weighing", picture: "scale", tint: "blue" },
  { route: "RationRound", textKey: "centres.detail.ration", picture: "ration", tint: "green" },
  { route: "VaccineDueList", textKey: "centres.detail.vaccines", picture: "syringe", tint: "violet" },
];

export default function CentreWorkSection({ centreId }) {
  const navigation = useNavigation();

  return (
    <Section title={t("centres.detail.work")}>
      <RowGroup>
        {LINKS.map(({ route, textKey, picture, tint }) => (
          <Row
            key={route}
            title={t(textKey)}
            leading={<PictureTile picture={picture} tint={tint} size={40} />}
            onPress={() => navigation.navigate(route, { centreId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
