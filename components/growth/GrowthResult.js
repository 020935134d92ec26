import { StyleSheet, View } from "react-native";

import { assessGrowthEntry, MUAC_CUTOFFS_CM } from "../../domain/growth";
import { findLeadingResult, listEntryResults } from "../../domain/growthResults";
import { t } from "../../i18n";
import { radii, spacing, tones } from "../../theme";
import { formatEnum } from "../../utils/enumText";
import { formatResultValue } from "../../utils/growthText";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import Text from "../ui/Text";
import ResultGauge from "./ResultGauge";

// The three columns of a result fit 320 dp only up to this scale.
const MAX_CELL_FONT_SCALE = 1.1;
const ICON_BY_STATUS = { severe: "alert-circle", moderate: "warning", normal: "checkmark-circle" };

/** What the measurements of the growth `entry`, saved or not, mean for `child` as she is recorded now. */
export default function GrowthResult({ entry, child }) {
  const { weightKg, heightCm, muacCm, hasOedema } = entry.data;
  const { implausibleScores } = assessGrowthEntry(entry, child);
  const results = listEntryResults(entry, child);
  const leadingResult = findLeadingResult(results, hasOedema);

  if (!leadingResult) {
    const hasMeasurement = Boolean(weightKg || heightCm || muacCm);
    return <Notice message={t(hasMeasurement ? "growth.notClassifiedHint" : "growth.resultPlaceholder")} />;
  }

  const { condition, status } = leadingResult;
  const implausibleNotice = implausibleScores.length > 0 && (
    <Notice tone="moderate" title={t("growth.implausible.notice")} />
  );
  // No status is defined above the normal range, so an impossibly high value would read as "Normal".
  if (implausibleNotice && status === "normal") {
    return implausibleNotice;
  }

  const textKey = status === "normal" ? "growth.results.normal" : `growth.results.${condition}.${status}`;
  return (
    <>
      {implausibleNotice}
      <View aria-live="polite" style={[styles.card, { backgroundColor: tones[status].background }]}>
        <View style={styles.line}>
          <Icon name={ICON_BY_STATUS[status]} color={status} />
          <Text variant="label" weight="bold" color={status} style={styles.fill}>
            {t(`${textKey}.title`)}
          </Text>
        </View>
        {condition !== "oedema" && <ResultGauge result={leadingResult} />}
        <Text variant="caption">{t(`${textKey}.advice`, MUAC_CUTOFFS_CM)}</Text>
        <View>
          {results.map((result) => (
            <View key={result.indicator} accessible style={styles.line}>
              <Text variant="small" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.fill}>
                {formatEnum("growthIndicator", result.condition)}
              </Text>
              <Text variant="small" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} weight="regular">
                {formatResultValue(result)}
              </Text>
              <Text
                variant="small"
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                weight="bold"
                color={result.status}
                align="right"
                style={styles.status}
              >
                {formatEnum("nutritionStatus", result.status)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md + 2, borderRadius: radii.control },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  status: { minWidth: 66 },
});
