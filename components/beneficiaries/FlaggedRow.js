import { formatFinding } from "../../utils/beneficiaryText";
import { formatEnum } from "../../utils/enumText";
import { joinParts } from "../../utils/text";
import Badge from "../ui/Badge";
import BeneficiaryRow from "./BeneficiaryRow";

/** Someone who needs attention, with the reasons in `flags`. */
export default function FlaggedRow({ beneficiary, flags, centreName }) {
  return (
    <BeneficiaryRow
      beneficiary={beneficiary}
      subtitle={joinParts(...flags.map(formatFinding), centreName)}
      trailing={<Badge tone="severe" label={formatEnum("nutritionStatus", "severe")} />}
    />
  );
}
