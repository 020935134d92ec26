import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import DueInspectionRow from "../monitoring/DueInspectionRow";
import InspectionProgress from "../monitoring/InspectionProgress";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

const MAX_ROW_COUNT = 3;

/** A supervisor's centres that have no inspection this month. */
export default function DueInspectionsSection({ rows, centreCount }) {
  const navigation = useNavigation();

  return (
    <Section
      title={t("monitoring.due.title")}
      actionLabel={rows.length > MAX_ROW_COUNT && t("common.seeAll", { count: rows.length })}
      onAction={() => navigation.navigate("DueInspections")}
    >
      <RowGroup>
        <InspectionProgress centreCount={centreCount} dueCount={rows.length} />
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <DueInspectionRow key={row.centre.id} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
