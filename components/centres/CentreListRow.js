import sum from "lodash/sum";
import { View } from "react-native";

import { t } from "../../i18n";
import { joinLines, joinParts } from "../../utils/text";
import Badge from "../ui/Badge";
import ProgressRing from "../ui/ProgressRing";
import CentreRow from "./CentreRow";

function renderStatus(score, isRefused) {
  if (isRefused) {
    return <Badge tone="severe" label={t("centres.list.refused")} />;
  }
  if (typeof score !== "number") {
    return null;
  }
  return (
    <View role="img" aria-label={t("centres.list.score", { score: Math.round(score) })}>
      <ProgressRing percentage={score} size={48} />
    </View>
  );
}

/** A row of the centre list. `figures` is undefined while the counts are unknown. */
export default function CentreListRow({ centre, figures, isRefused, onPress }) {
  const countText = figures && t("centres.beneficiaryCount", { count: sum(Object.values(figures.countsByType)) });
  return (
    <CentreRow
      centre={centre}
      subtitle={joinLines(countText, joinParts(centre.code, centre.village))}
      trailing={renderStatus(figures?.latestScore, isRefused)}
      onPress={onPress}
    />
  );
}
