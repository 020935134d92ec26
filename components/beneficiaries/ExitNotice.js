import { hasManualStatus } from "../../domain/statusChanges";
import { t } from "../../i18n";
import { formatDateWithYear } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { joinParts } from "../../utils/text";
import Notice from "../ui/Notice";
import Text from "../ui/Text";

function getExplanationKey(beneficiary) {
  if (!hasManualStatus(beneficiary)) return "beneficiaries.exit.automatic";
  const isDeathUnconfirmed = beneficiary.exitReason === "death" && beneficiary.status !== "deceased";
  return isDeathUnconfirmed ? "beneficiaries.exit.unconfirmedDeath" : null;
}

/** Says when and why the enrolment ended. `action` is `{ label, run }`, the likeliest next step. */
export default function ExitNotice({ beneficiary, action }) {
  const { status, exitDate, exitReason } = beneficiary;
  const explanationKey = getExplanationKey(beneficiary);

  return (
    <Notice
      title={formatEnum("beneficiaryStatus", status)}
      message={joinParts(
        exitReason && status !== "deceased" && formatEnum("exitReason", exitReason),
        exitDate && formatDateWithYear(exitDate),
      )}
      actionLabel={action?.label}
      onAction={action?.run}
    >
      {explanationKey && <Text variant="caption">{t(explanationKey)}</Text>}
    </Notice>
  );
}
