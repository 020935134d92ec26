import { OPEN_VISIT_STATES } from "../../domain/visits";
import { t } from "../../i18n";
import { formatBriefDate } from "../../utils/dateText";
import Field from "../ui/Field";
import NewbornStrip from "../visits/NewbornStrip";

export function findOpenNewbornVisit(strip) {
  return strip?.find(({ state }) => OPEN_VISIT_STATES.includes(state));
}

/** The newborn visits with the date of the next one. It renders nothing once none is open. */
export default function NewbornSchedule({ strip, today }) {
  const nextVisit = findOpenNewbornVisit(strip);

  if (!nextVisit) {
    return null;
  }
  return (
    <Field
      label={t("beneficiaries.newborn.title")}
      hint={t("beneficiaries.newborn.next", { day: nextVisit.day, date: formatBriefDate(nextVisit.dueDate, today) })}
    >
      <NewbornStrip strip={strip} />
    </Field>
  );
}
