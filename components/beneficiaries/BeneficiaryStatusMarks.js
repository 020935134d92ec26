import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatEnum } from "../../utils/enumText";
import { APPEARANCE_BY_SYNC_STATUS } from "../app/syncStatusAppearance";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";

function getBadge({ type, status }, riskStatus) {
  if (status !== "active") return { label: formatEnum("beneficiaryStatus", status) };
  if (!riskStatus) return null;
  // Anaemia is the only finding of a woman that is abnormal without being severe.
  const isAnaemic = type !== "child" && riskStatus === "moderate";
  return {
    tone: riskStatus,
    label: isAnaemic ? t("beneficiaries.anaemia") : formatEnum("nutritionStatus", riskStatus),
  };
}

/** The end of a list row: the status or risk as a word, and an icon while the record is unsynced. */
export default function BeneficiaryStatusMarks({ beneficiary, riskStatus, syncStatus }) {
  const badge = getBadge(beneficiary, riskStatus);
  const syncAppearance = APPEARANCE_BY_SYNC_STATUS[syncStatus];

  return (
    <View style={styles.marks}>
      {badge && <Badge {...badge} />}
      {syncStatus && (
        <View accessible role="img" aria-label={t(`beneficiaries.syncStatus.${syncStatus}`)}>
          <Icon name={syncAppearance.icon} color={syncAppearance.tone} />
        </View>
      )}
      {!badge && !syncStatus && <Icon name="chevron-forward" size={20} color="secondaryText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: "flex-end", gap: spacing.xs },
});
