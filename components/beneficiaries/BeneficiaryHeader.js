import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { describeBeneficiary, formatAge, formatFinding } from "../../utils/beneficiaryText";
import { formatEnum } from "../../utils/enumText";
import { joinParts } from "../../utils/text";
import { APPEARANCE_BY_SYNC_STATUS } from "../app/syncStatusAppearance";
import Badge from "../ui/Badge";
import Chip from "../ui/Chip";
import ChipBar from "../ui/ChipBar";
import Text from "../ui/Text";
import BeneficiaryAvatar from "./BeneficiaryAvatar";

const MAX_TITLE_CHARACTER_COUNT = 24;

function formatSummary(beneficiary, today) {
  const { type, dob } = beneficiary;
  if (type === "child") return describeBeneficiary(beneficiary, today);
  return joinParts(formatAge(dob, today), beneficiary.status === "active" && formatEnum("beneficiaryType", type));
}

/** Names the most urgent finding. A pregnant woman's findings are on her pregnancy card instead. */
function getRiskBadge({ type }, { status, flags, findings }) {
  if (type === "pregnant" || status === null) return null;
  if (status === "normal") return { tone: "normal", label: formatEnum("nutritionStatus", "normal") };
  const finding = flags[0] ?? findings.find(({ level }) => level !== "normal");
  const levelText = finding.reason === "muac" && formatEnum("nutritionStatus", finding.level);
  return { tone: status, label: joinParts(levelText, formatFinding(finding)) };
}

function listLinks({ mother, children, previousRecord, nextRecord }) {
  return [
    mother && { id: mother.id, icon: "link", label: t("beneficiaries.detail.mother", { name: mother.name }) },
    ...children.map(({ id, name }) => ({ id, icon: "link", label: t("beneficiaries.detail.child", { name }) })),
    nextRecord && { id: nextRecord.id, icon: "time-outline", label: t("beneficiaries.detail.nextRecord") },
    previousRecord && { id: previousRecord.id, icon: "time-outline", label: t("beneficiaries.detail.previousRecord") },
  ].filter(Boolean);
}

/** The picture, name and status of a beneficiary, with links to her family's records. */
export default function BeneficiaryHeader({ profile: { beneficiary, family, risk, syncStatus }, today }) {
  const navigation = useNavigation();
  const links = listLinks(family);
  const riskBadge = getRiskBadge(beneficiary, risk);
  const isNameLong = beneficiary.name.length > MAX_TITLE_CHARACTER_COUNT;

  return (
    <>
      <View style={styles.header}>
        <BeneficiaryAvatar beneficiary={beneficiary} size={72} canOpen />
        <View style={styles.text}>
          <Text role="heading" variant={isNameLong ? "subheading" : "title"}>
            {beneficiary.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatSummary(beneficiary, today)}
          </Text>
          <View style={styles.badges}>
            {riskBadge && <Badge {...riskBadge} />}
            {syncStatus && (
              <Badge {...APPEARANCE_BY_SYNC_STATUS[syncStatus]} label={t(`beneficiaries.syncStatus.${syncStatus}`)} />
            )}
          </View>
        </View>
      </View>
      {links.length > 0 && (
        <ChipBar>
          {links.map(({ id, icon, label }) => (
            <Chip
              key={id}
              icon={icon}
              label={label}
              style={styles.link}
              onPress={() => navigation.push("BeneficiaryDetail", { beneficiaryId: id })}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  link: { maxWidth: 280 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
});
