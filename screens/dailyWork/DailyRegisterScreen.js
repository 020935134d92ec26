import { useState } from "react";

import CentreDayLoader from "../../components/dailyWork/CentreDayLoader";
import { getRegisterDay } from "../../database/dailyRegisterRepository";
import { getToday } from "../../domain/calendar";
import { t } from "../../i18n";
import RegisterForm from "./RegisterForm";

export default function DailyRegisterScreen({ navigation, route }) {
  const { centreId } = route.params;
  const [openingDate] = useState(() => route.params.date ?? getToday());
  const [date, setDate] = useState(openingDate);
  const [reloadCount, setReloadCount] = useState(0);

  // Returning to the opening day lets the user fill in the next missing day from its calendar.
  const closeDay = () => (date === openingDate ? navigation.goBack() : setDate(openingDate));

  return (
    <CentreDayLoader title={t("dailyWork.register.title")} centreId={centreId} date={date} loadDay={getRegisterDay}>
      {(day, centre) => (
        <RegisterForm
          key={reloadCount}
          centre={centre}
          day={day}
          onChangeDate={setDate}
          onReload={() => setReloadCount(reloadCount + 1)}
          onSaved={closeDay}
        />
      )}
    </CentreDayLoader>
  );
}
