import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { NUTRITION_STATUSES } from "../../domain/enums";
import { listLatestResults } from "../../domain/growthResults";
import { listEntriesOfKind } from "../../domain/records";
import { isActive } from "../../domain/statusChanges";
import { exportGrowthCard } from "../../exports/exportFiles";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatBriefDate } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { formatResultValue } from "../../utils/growthText";
import { joinParts } from "../../utils/text";
import EntrySheet from "../entries/EntrySheet";
import ShareButton from "../exports/ShareButton";
import Badge from "../ui/Badge";
import EmptyState from "../ui/EmptyState";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import GrowthChartCard from "./GrowthChartCard";
import GrowthNotices from "./GrowthNotices";
import MeasurementTable from "./MeasurementTable";

function renderStatusBadge(status) {
  return NUTRITION_STATUSES.includes(status) ? (
    <Badge tone={status} label={formatEnum("nutritionStatus", status)} />
  ) : (
    <Badge label={t(`growth.${status}`)} />
  );
}

/** The charts, latest results and measurements among a child's `entries`. */
export default function GrowthPanel({ beneficiary, entries, today }) {
  const { openSheet } = useSheets();
  const [indicator, setIndicator] = useState("weightForAge");
  const growthEntries = listEntriesOfKind(entries, "growth");
  if (growthEntries.length === 0) {
    return (
      <EmptyState
        isCompact
        picture="scale"
        title={t("growth.emptyTitle")}
        message={t("growth.emptyMessage")}
        actionLabel={isActive(beneficiary, today) && t("growth.addMeasurement")}
        actionIcon="add"
        onAction={() => openSheet(EntrySheet, { beneficiary, kind: "growth" })}
      />
    );
  }
  return (
    <View style={styles.panel}>
      {isActive(beneficiary, today) && <GrowthNotices entries={growthEntries} today={today} />}
      <GrowthChartCard
        child={beneficiary}
        entries={growthEntries}
        indicator={indicator}
        today={today}
        onIndicatorChange={setIndicator}
      />
      <RowGroup>
        {listLatestResults(beneficiary, growthEntries, today).map((result) => (
          <Row
            key={result.indicator}
            title={formatEnum("growthIndicator", result.condition)}
            subtitle={result.date && joinParts(formatResultValue(result), formatBriefDate(result.date, today))}
            color={result.indicator === indicator ? "primary" : undefined}
            aria-selected={result.indicator === indicator}
            trailing={renderStatusBadge(result.status)}
            onPress={() => setIndicator(result.indicator)}
          />
        ))}
      </RowGroup>
      <MeasurementTable child={beneficiary} growthEntries={growthEntries} />
      <ShareButton label={t("exports.shareGrowthCard")} exportFile={exportGrowthCard} subject={beneficiary} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
