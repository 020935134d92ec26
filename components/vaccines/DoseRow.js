import { t } from "../../i18n";
import { formatEnum } from "../../utils/enumText";
import { formatDoseDetail, TONE_BY_DOSE_STATE } from "../../utils/vaccineText";
import Badge from "../ui/Badge";
import Row from "../ui/Row";

/** One dose of getVaccineCard. */
export default function DoseRow({ cardDose, today, onPress }) {
  const { dose, state } = cardDose;
  const iconProps = state === "given" && { icon: "checkmark-circle" };

  return (
    <Row
      title={formatEnum("dose", dose)}
      subtitle={formatDoseDetail(cardDose, today)}
      trailing={<Badge label={t(`vaccines.states.${state}`)} tone={TONE_BY_DOSE_STATE[state]} {...iconProps} />}
      onPress={onPress}
    />
  );
}
