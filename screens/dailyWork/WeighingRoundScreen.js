import { useState } from "react";

import CentreDayLoader from "../../components/dailyWork/CentreDayLoader";
import { getWeighingRound } from "../../database/roundRepository";
import { getToday } from "../../domain/calendar";
import { t } from "../../i18n";
import WeighingRound from "./WeighingRound";

export default function WeighingRoundScreen({ route }) {
  const { centreId } = route.params;
  const [date, setDate] = useState(getToday);

  return (
    <CentreDayLoader title={t("dailyWork.weighing.title")} centreId={centreId} date={date} loadDay={getWeighingRound}>
      {(round, centre) => <WeighingRound centre={centre} round={round} onChangeDate={setDate} />}
    </CentreDayLoader>
  );
}
