import { formatFinding } from "../../utils/beneficiaryText";
import { formatEnum } from "../../utils/enumText";
import { joinLines } from "../../utils/text";
import Badge from "../ui/Badge";
import BeneficiaryRow from "./BeneficiaryRow";

/** Someone who needs attention, with the reasons in `flags`. */
export default function FlaggedRow({ beneficiary, flags, centreName }) {
  return (
    <BeneficiaryRow
      beneficiary={beneficiary}
      subtitle={joinLines(...flags.map(formatFinding), centreName)}
      canTruncateSubtitle={false}
      trailing={<Badge tone="severe" label={formatEnum("nutritionStatus", "severe")} />}
    />
  );
}
