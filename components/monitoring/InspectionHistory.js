import { useNavigation } from "@react-navigation/native";

import { toIndiaDate } from "../../domain/calendar";
import { hasPermission } from "../../domain/permissions";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import { formatTemplateName } from "../../utils/monitoringText";
import { joinLines } from "../../utils/text";
import Button from "../ui/Button";
import CardList from "../ui/CardList";
import EmptyState from "../ui/EmptyState";
import Footer from "../ui/Footer";
import ProgressRing from "../ui/ProgressRing";
import QueryResult from "../ui/QueryResult";
import Row from "../ui/Row";
import IndicatorSection from "./IndicatorSection";
import ScoreTrendCard from "./ScoreTrendCard";

/** A centre's score trend, performance indicators and inspections. `query` is that of getInspectionHistory. */
export default function InspectionHistory({ centreId, query, summariesQuery }) {
  const navigation = useNavigation();
  const canInspect = hasPermission(useProfile(), "submitMonitoring");

  const renderRow = ({ inspection, template, authorName }) => (
    <Row
      title={formatDateWithYear(toIndiaDate(inspection.date))}
      subtitle={joinLines(formatTemplateName(template), authorName)}
      leading={<ProgressRing percentage={inspection.score} />}
      onPress={() => navigation.navigate("MonitoringResult", { recordId: inspection.id })}
    />
  );

  return (
    <QueryResult query={query}>
      {({ rows, hasDraft }) => (
        <>
          <CardList
            sections={[{ title: t("monitoring.history.inspections"), items: rows }]}
            getKey={({ inspection }) => inspection.id}
            renderRow={renderRow}
            header={
              <>
                <ScoreTrendCard inspections={rows.map(({ inspection }) => inspection)} />
                <IndicatorSection query={summariesQuery} />
              </>
            }
            empty={
              <EmptyState
                isCompact
                picture="clipboard"
                title={t("monitoring.history.emptyTitle")}
                message={t(canInspect ? "monitoring.history.emptyMessage" : "monitoring.history.emptyWorkerMessage")}
              />
            }
          />
          {canInspect && (
            <Footer>
              <Button
                icon={hasDraft ? "create-outline" : "add"}
                label={t(hasDraft ? "monitoring.continue" : "monitoring.start")}
                onPress={() => navigation.navigate("MonitoringForm", { centreId })}
              />
            </Footer>
          )}
        </>
      )}
    </QueryResult>
  );
}
