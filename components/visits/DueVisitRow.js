import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatRelativeDate } from "../../utils/dateText";
import { preventPartWrapping } from "../../utils/text";
import { formatDueVisitName } from "../../utils/visitText";
import BeneficiaryRow from "../beneficiaries/BeneficiaryRow";
import CallButton from "../beneficiaries/CallButton";
import Text from "../ui/Text";
import NewbornStrip from "./NewbornStrip";

/** A row of listDueVisitRows, which starts the visit when tapped. */
export default function DueVisitRow({ dueVisit, today, hasCentreName, hasNewbornStrip = true }) {
  const navigation = useNavigation();
  const { beneficiary, memberNames, centreName, contact, state, dueDate, daysLate, newbornStrip } = dueVisit;
  const daysLateText = (
    <Text key="daysLate" variant="caption" weight="bold" color="moderate">
      {preventPartWrapping(t("visits.daysLate", { count: daysLate }))}
    </Text>
  );

  return (
    <View>
      <BeneficiaryRow
        beneficiary={beneficiary}
        title={memberNames.join(", ")}
        subtitle={[
          `${formatDueVisitName(dueVisit)} · `,
          state === "overdue" ? daysLateText : preventPartWrapping(formatRelativeDate(dueDate, today)),
          hasCentreName && `\n${centreName}`,
        ]}
        action={contact && <CallButton beneficiary={contact} />}
        accessibilityHint={t("visits.start")}
        onPress={() => navigation.navigate("VisitForm", { beneficiaryId: beneficiary.id })}
      />
      {hasNewbornStrip && newbornStrip && <NewbornStrip strip={newbornStrip} style={styles.strip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.md },
});
