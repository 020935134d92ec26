import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatDateWithYear } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import PhotoStrip from "../photos/PhotoStrip";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Field from "../ui/Field";
import Text from "../ui/Text";

/** What was recorded at a visit, followed by `children`. */
export default function VisitSummary({ visit, children }) {
  const { purpose, findings, counselling, nextDueDate, photoKeys, isEnteredInError } = visit;
  const textStyle = isEnteredInError && styles.struck;

  return (
    <Card style={styles.card}>
      <Field label={t("visits.purpose")}>
        <Text style={textStyle}>{formatEnum("visitPurpose", purpose)}</Text>
      </Field>
      <Field label={t("visits.findings")}>
        <Text color={findings ? "text" : "secondaryText"} style={textStyle}>
          {findings || t("visits.noFindings")}
        </Text>
      </Field>
      {counselling.length > 0 && (
        <Field label={t("visits.counselling")}>
          <View style={styles.topics}>
            {counselling.map((topic) => (
              <Badge key={topic} tone="primary" icon="checkmark" label={formatEnum("counsellingTopic", topic)} />
            ))}
          </View>
        </Field>
      )}
      {Boolean(nextDueDate) && (
        <Field label={t("visits.nextVisit")}>
          <Text style={textStyle}>{formatDateWithYear(nextDueDate)}</Text>
        </Field>
      )}
      {photoKeys.length > 0 && (
        <Field label={t("visits.photos")}>
          <PhotoStrip photoKeys={photoKeys} />
        </Field>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  topics: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  struck: { textDecorationLine: "line-through" },
});
