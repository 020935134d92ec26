import { useState } from "react";

import CentreDayLoader from "../../components/dailyWork/CentreDayLoader";
import { getRationRound } from "../../database/roundRepository";
import { getToday } from "../../domain/calendar";
import { t } from "../../i18n";
import RationForm from "./RationForm";

export default function RationRoundScreen({ route }) {
  const { centreId } = route.params;
  const [date, setDate] = useState(getToday);

  return (
    <CentreDayLoader title={t("dailyWork.ration.title")} centreId={centreId} date={date} loadDay={getRationRound}>
      {(round, centre) => <RationForm centre={centre} round={round} onChangeDate={setDate} />}
    </CentreDayLoader>
  );
}
