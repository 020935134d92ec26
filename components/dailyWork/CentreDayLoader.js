import { Fragment } from "react";

import { DAILY_WORK_TABLES } from "../../database/dailyWorkRepository";
import { useCentreRecords } from "../../hooks/useCentreRecords";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecord } from "../../hooks/useRecord";
import { useToday } from "../../hooks/useToday";
import CentreRecordsState from "../centres/CentreRecordsState";
import QueryResult from "../ui/QueryResult";
import Screen from "../ui/Screen";

function DayQuery({ title, centreId, date, loadDay, children }) {
  const centre = useRecord("centres", centreId).data;
  const query = useLiveQuery(loadDay, { centreId, date, today: useToday() }, DAILY_WORK_TABLES);

  if (centre && query.data?.date === date) {
    return <Fragment key={date}>{children(query.data, centre)}</Fragment>;
  }
  return (
    <Screen title={title}>
      <QueryResult query={{ ...query, isLoading: true }} />
    </Screen>
  );
}

/**
 * Calls `children` with the live result of `loadDay(database, { centreId, date, today })`, which includes its `date`,
 * and with the centre, and remounts them for each date. Until then it shows the download, loading or error screen.
 */
export default function CentreDayLoader(props) {
  const records = useCentreRecords(props.centreId);

  if (records.status === "ready") {
    return <DayQuery {...props} />;
  }
  return (
    <Screen title={props.title}>
      <CentreRecordsState {...records} />
    </Screen>
  );
}
