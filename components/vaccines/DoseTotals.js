import countBy from "lodash/countBy";
import { StyleSheet, View } from "react-native";

import { DOSES } from "../../domain/enums";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatEnum } from "../../utils/enumText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Text from "../ui/Text";

/** How many of each dose the `dueRows` of listDueVaccines need, for the nurse who brings them. */
export default function DoseTotals({ dueRows }) {
  const countsByDose = countBy(
    dueRows.flatMap(({ doses }) => doses),
    "dose",
  );

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t("vaccines.dueList.dosesNeeded")}
      </Text>
      <View style={styles.totals}>
        {DOSES.filter((dose) => countsByDose[dose]).map((dose) => (
          <Badge
            key={dose}
            tone="primary"
            label={t("vaccines.dueList.doseCount", { dose: formatEnum("dose", dose), doseCount: countsByDose[dose] })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
