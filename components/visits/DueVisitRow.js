import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatRelativeDate } from "../../utils/dateText";
import { joinParts } from "../../utils/text";
import { formatDueVisitName } from "../../utils/visitText";
import BeneficiaryRow from "../beneficiaries/BeneficiaryRow";
import CallButton from "../beneficiaries/CallButton";
import Text from "../ui/Text";
import NewbornStrip from "./NewbornStrip";

/** A row of listDueVisitRows, which starts the visit when tapped. */
export default function DueVisitRow({ dueVisit, today, hasCentreName, hasStrip = true }) {
  const navigation = useNavigation();
  const { beneficiary, members, centre, contact, state, dueDate, daysLate, newbornStrip } = dueVisit;
  const description = joinParts(hasCentreName && centre?.name, formatDueVisitName(dueVisit));
  const lateness = (
    <Text key="lateness" variant="caption" weight="bold" color="moderate">
      {t("visits.daysLate", { count: daysLate })}
    </Text>
  );

  return (
    <View>
      <BeneficiaryRow
        beneficiary={beneficiary}
        title={members.map(({ name }) => name).join(", ")}
        subtitle={[`${description} · `, state === "overdue" ? lateness : formatRelativeDate(dueDate, today)]}
        action={contact.phone ? <CallButton beneficiary={contact} /> : null}
        accessibilityHint={t("visits.start")}
        onPress={() => navigation.navigate("VisitForm", { beneficiaryId: beneficiary.id })}
      />
      {hasStrip && newbornStrip && <NewbornStrip strip={newbornStrip} style={styles.strip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.md },
});
