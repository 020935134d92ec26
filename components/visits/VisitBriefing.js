import { StyleSheet, View } from "react-native";

import { toIndiaDate } from "../../domain/calendar";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatFinding } from "../../utils/beneficiaryText";
import { formatRelativeDate } from "../../utils/dateText";
import { joinParts } from "../../utils/text";
import BeneficiaryRow from "../beneficiaries/BeneficiaryRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import Text from "../ui/Text";
import NewbornStrip from "./NewbornStrip";

/** What to know before a visit: the person, her newborn schedule, the last findings and the open risks. */
export default function VisitBriefing({ beneficiary, dueVisit, lastVisit, familyRisks, today }) {
  return (
    <>
      <RowGroup>
        <View>
          <BeneficiaryRow beneficiary={beneficiary} />
          {dueVisit?.newbornStrip && <NewbornStrip strip={dueVisit.newbornStrip} style={styles.strip} />}
        </View>
        {lastVisit && (
          <View style={styles.lastVisit}>
            <Text variant="caption" weight="bold" color="secondaryText">
              {joinParts(t("visits.form.lastVisit"), formatRelativeDate(toIndiaDate(lastVisit.date), today))}
            </Text>
            <Text color={lastVisit.findings ? "text" : "secondaryText"}>
              {lastVisit.findings || t("visits.noFindings")}
            </Text>
          </View>
        )}
      </RowGroup>
      {familyRisks.map(({ beneficiary: member, flags }) => (
        <Notice
          key={member.id}
          tone="severe"
          title={joinParts(t("beneficiaries.attention.title"), member.id !== beneficiary.id && member.name)}
          message={joinParts(...flags.map(formatFinding))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.md },
  lastVisit: { gap: spacing.xs, paddingVertical: spacing.md },
});
