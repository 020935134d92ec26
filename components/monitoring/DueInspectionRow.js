import { useNavigation } from "@react-navigation/native";

import { toIndiaDate } from "../../domain/calendar";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatBriefDate } from "../../utils/dateText";
import { formatPercentage } from "../../utils/reportText";
import CentreRow from "../centres/CentreRow";
import Badge from "../ui/Badge";

function describeLastInspection({ date, score }, today) {
  return t(score === null ? "monitoring.due.last" : "monitoring.result.previous", {
    date: formatBriefDate(toIndiaDate(date), today),
    score: formatPercentage(score),
  });
}

/** A row of getDueInspections, which starts or continues the inspection when tapped. */
export default function DueInspectionRow({ centre, lastInspection, hasDraft }) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <CentreRow
      centre={centre}
      subtitle={lastInspection ? describeLastInspection(lastInspection, today) : t("monitoring.due.never")}
      trailing={hasDraft && <Badge tone="information" label={t("monitoring.draft")} />}
      accessibilityHint={t(hasDraft ? "monitoring.continue" : "monitoring.start")}
      onPress={() => navigation.navigate("MonitoringForm", { centreId: centre.id })}
    />
  );
}
