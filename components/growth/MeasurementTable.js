import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { sizes, spacing } from "../../theme";
import { formatDate, formatDateWithYear } from "../../utils/dateText";
import { formatEntrySummary } from "../../utils/entryText";
import { formatReading } from "../../utils/growthText";
import { NO_VALUE } from "../../utils/text";
import EntryDetailSheet from "../entries/EntryDetailSheet";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const INITIAL_ROW_COUNT = 6;
// Four columns fit 320 dp only up to this scale.
const MAX_CELL_FONT_SCALE = 1.1;
const COLUMNS = [
  { field: "weightKg", unit: "kg", flex: 1 },
  { field: "heightCm", unit: "cm", flex: 1 },
  { field: "muacCm", unit: "cm", flex: 1.3 },
];

/** The child's `growthEntries` (oldest first) as a table, newest at the top. */
export default function MeasurementTable({ child, growthEntries }) {
  const { openSheet } = useSheets();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = growthEntries.slice(isExpanded ? 0 : -INITIAL_ROW_COUNT).reverse();

  return (
    <Section
      title={t("growth.measurements")}
      actionLabel={visibleEntries.length < growthEntries.length && t("common.seeAll", { count: growthEntries.length })}
      onAction={() => setIsExpanded(true)}
    >
      <RowGroup>
        <View aria-hidden style={styles.row}>
          <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} variant="small" color="secondaryText" style={styles.date}>
            {t("common.date")}
          </Text>
          {COLUMNS.map(({ field, unit, flex }) => (
            <Text
              key={field}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              variant="small"
              color="secondaryText"
              align="right"
              style={{ flex }}
            >
              {`${t(`entries.fields.${field}`)}\n${t(`common.units.${unit}`)}`}
            </Text>
          ))}
        </View>
        {visibleEntries.map((entry) => (
          <Touchable
            key={entry.id}
            aria-label={`${formatDateWithYear(entry.date)}: ${formatEntrySummary(entry)}`}
            onPress={() => openSheet(EntryDetailSheet, { beneficiary: child, entryId: entry.id })}
            style={styles.row}
          >
            <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} variant="caption" style={styles.date}>
              {formatDate(entry.date, "D MMM YYYY")}
            </Text>
            {COLUMNS.map(({ field, flex }) => (
              <Text
                key={field}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                variant="label"
                align="right"
                style={{ flex }}
              >
                {entry.data[field] ? formatReading(entry.data[field]) : NO_VALUE}
              </Text>
            ))}
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  date: { flex: 1.8 },
});
