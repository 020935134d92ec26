import { StyleSheet, View } from "react-native";

import { countDays } from "../../domain/calendar";
import { getExpectedDeliveryDate, getPregnancyWeek, PREGNANCY_DAYS } from "../../domain/pregnancy";
import { t } from "../../i18n";
import { colors, spacing } from "../../theme";
import { formatFinding, TONE_BY_FINDING_LEVEL } from "../../utils/beneficiaryText";
import { formatBriefDate } from "../../utils/dateText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";
import TextLink from "../ui/TextLink";

// The second trimester starts at 14 weeks and the third at 28.
const TRIMESTER_START_DAYS = [98, 196];

function formatResult(finding) {
  const { reason, level, values } = finding;
  return level === "normal" ? t(`beneficiaries.pregnancy.normalResults.${reason}`, values) : formatFinding(finding);
}

/** The progress of a pregnancy and the latest anaemia and blood pressure `findings`. */
export default function PregnancyCard({ lmpDate, findings, today, onRecordDelivery }) {
  const expectedDate = getExpectedDeliveryDate(lmpDate);
  const isLate = expectedDate < today;
  const weekText = t("beneficiaries.pregnancy.week", { week: getPregnancyWeek(lmpDate, today) });

  return (
    <Card>
      <View style={styles.line}>
        <Text variant="subheading" style={styles.week}>
          {weekText}
        </Text>
        <Text variant="caption" color={isLate ? "moderate" : "secondaryText"}>
          {t(`beneficiaries.pregnancy.${isLate ? "wasDue" : "due"}`, { date: formatBriefDate(expectedDate, today) })}
        </Text>
      </View>
      <View>
        <ProgressBar label={weekText} value={countDays(lmpDate, today)} total={PREGNANCY_DAYS} />
        {TRIMESTER_START_DAYS.map((day) => (
          <View key={day} style={[styles.trimesterMark, { left: `${(day / PREGNANCY_DAYS) * 100}%` }]} />
        ))}
      </View>
      <View style={styles.line}>
        {findings.map((finding) => (
          <Badge key={finding.reason} tone={TONE_BY_FINDING_LEVEL[finding.level]} label={formatResult(finding)} />
        ))}
        {findings.length === 0 && <Badge label={t("beneficiaries.pregnancy.noCheck")} />}
        <TextLink label={t("beneficiaries.delivery.title")} onPress={onRecordDelivery} style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  trimesterMark: { position: "absolute", top: 0, bottom: 0, width: 3, backgroundColor: colors.card },
  week: { flexGrow: 1 },
  action: { marginLeft: "auto" },
});
