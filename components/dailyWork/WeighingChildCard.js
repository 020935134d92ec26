import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { describeRosterPerson } from "../../utils/dailyWorkText";
import { formatEnum } from "../../utils/enumText";
import BeneficiaryAvatar from "../beneficiaries/BeneficiaryAvatar";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const STATUS_LINE_HEIGHT = 30;

/** The child being measured. Its height does not change with `status`, so the inputs below it stay where they are. */
export default function WeighingChildCard({ child, date, status, onPress }) {
  return (
    <Card accessibilityHint={t("dailyWork.weighing.chooseChild")} onPress={onPress} style={styles.card}>
      <BeneficiaryAvatar beneficiary={child} />
      <View style={styles.fill}>
        <Text variant="subheading" numberOfLines={2}>
          {child.name}
        </Text>
        <View style={styles.statusLine}>
          {status && <Badge tone={status} label={formatEnum("nutritionStatus", status)} style={styles.badge} />}
          <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.fill}>
            {describeRosterPerson(child, date)}
          </Text>
        </View>
      </View>
      <Icon name="chevron-down" color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  statusLine: { minHeight: STATUS_LINE_HEIGHT, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  badge: { alignSelf: "center" },
  fill: { flex: 1 },
});
