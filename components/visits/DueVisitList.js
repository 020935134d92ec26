import groupBy from "lodash/groupBy";

import { addDays } from "../../domain/calendar";
import { t } from "../../i18n";
import CardList from "../ui/CardList";
import EmptyState from "../ui/EmptyState";
import DueVisitRow from "./DueVisitRow";

const WEEK_DAY_COUNT = 7;

function getSectionName({ state, dueDate }, today) {
  if (state !== "upcoming") return state;
  return dueDate <= addDays(today, WEEK_DAY_COUNT) ? "week" : "later";
}

/** `dueVisits` are in the order of their due dates; `view` is "due" or "upcoming". */
export default function DueVisitList({ view, dueVisits, today, hasCentreNames, header, onStartVisit }) {
  const sections = Object.entries(groupBy(dueVisits, (dueVisit) => getSectionName(dueVisit, today))).map(
    ([name, items]) => ({ title: t(`visits.sections.${name}`), items }),
  );

  return (
    <CardList
      sections={sections}
      getKey={({ beneficiaryId }) => beneficiaryId}
      renderRow={(dueVisit) => <DueVisitRow dueVisit={dueVisit} today={today} hasCentreName={hasCentreNames} />}
      header={header}
      empty={
        <EmptyState
          picture={view === "due" ? "celebration" : "calendar"}
          title={t(`visits.empty.${view}.title`)}
          message={t(`visits.empty.${view}.message`)}
          actionLabel={t("visits.start")}
          actionIcon="add"
          onAction={onStartVisit}
        />
      }
    />
  );
}
