import { StyleSheet, View } from "react-native";

import { toIndiaDate } from "../../domain/calendar";
import { getScoreChange } from "../../domain/inspections";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatBriefDate } from "../../utils/dateText";
import { formatScoreChange, formatTemplateName } from "../../utils/monitoringText";
import { formatPercentage } from "../../utils/reportText";
import Provenance from "../entries/Provenance";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ProgressRing from "../ui/ProgressRing";
import Text from "../ui/Text";

const APPEARANCE_BY_SIGN = {
  1: { tone: "normal", icon: "arrow-up" },
  0: { tone: "neutral", icon: "remove" },
  "-1": { tone: "severe", icon: "arrow-down" },
};

function describeComparison({ score }, previousInspection, today) {
  if (score === null) return t("monitoring.result.noScore");
  if (!previousInspection) return t("monitoring.result.first");
  if (previousInspection.score === null) return t("monitoring.result.noPreviousScore");
  return t("monitoring.result.previous", {
    score: formatPercentage(previousInspection.score),
    date: formatBriefDate(toIndiaDate(previousInspection.date), today),
  });
}

/** The score of an inspection and its change since `previousInspection`. */
export default function ScoreCard({ inspection, previousInspection, template, authorName, syncStatus }) {
  const today = useToday();
  const change = getScoreChange(inspection, previousInspection);

  return (
    <Card style={styles.card}>
      <ProgressRing percentage={inspection.score} size={116} />
      <Text variant="subheading" align="center">
        {formatTemplateName(template)}
      </Text>
      {change !== null && (
        <View>
          <Badge label={formatScoreChange(change)} {...APPEARANCE_BY_SIGN[Math.sign(change)]} />
        </View>
      )}
      <Text variant="caption" color="secondaryText" align="center">
        {describeComparison(inspection, previousInspection, today)}
      </Text>
      <Provenance authorName={authorName} syncStatus={syncStatus} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm },
});
