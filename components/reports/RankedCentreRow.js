import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { formatAssessment } from "../../utils/reportText";
import { joinParts } from "../../utils/text";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

function getTone({ criterion, isConcern }) {
  if (!isConcern) return "neutral";
  return criterion === "severe" ? "severe" : "moderate";
}

/** A centre with one badge for each of its `assessments`. */
export default function RankedCentreRow({ centre, assessments, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <Text variant="label" weight="bold" numberOfLines={2}>
          {centre.name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {joinParts(centre.code, centre.village)}
        </Text>
        <View style={styles.badges}>
          {assessments.map((assessment) => (
            <Badge key={assessment.criterion} label={formatAssessment(assessment)} tone={getTone(assessment)} />
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs + 2 },
});
