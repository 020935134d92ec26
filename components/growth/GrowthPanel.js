import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { NUTRITION_STATUSES } from "../../domain/enums";
import { listLatestResults } from "../../domain/growthResults";
import { listEntriesOfKind } from "../../domain/records";
import { isActive } from "../../domain/statusChanges";
import { exportGrowthCard } from "../../exports/exportFiles";
import { useEntries } from "../../hooks/useEntries";
import { useSheets } from "../../hooks/useSheets";
import { useToday } from "../../hooks/useToday";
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
import QueryResult from "../ui/QueryResult";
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

/** A child's charts, latest results and measurements, for use inside ScrollContent. */
export default function GrowthPanel({ beneficiary }) {
  const { openSheet } = useSheets();
  const today = useToday();
  const query = useEntries(beneficiary.id);
  const [indicator, setIndicator] = useState("weightForAge");

  function renderContent(entries) {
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

  return (
    <QueryResult query={query} isInset>
      {renderContent}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
