import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import AssignedCentreRow from "./AssignedCentreRow";

/** The `rows` and `totalCount` of listFirstCentres. */
export default function AssignedCentresSection({ rows, totalCount }) {
  const navigation = useNavigation();

  return (
    <Section
      title={t("centres.home.title", { count: totalCount })}
      actionLabel={totalCount > rows.length && t("common.seeAll", { count: totalCount })}
      onAction={() => navigation.navigate("Centres")}
    >
      <RowGroup>
        {rows.map(({ centre, counts }) => (
          <AssignedCentreRow
            key={centre.id}
            centre={centre}
            counts={counts}
            onPress={() => navigation.navigate("CentreDetail", { centreId: centre.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
