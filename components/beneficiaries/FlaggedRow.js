import { useWindowDimensions } from "react-native";

import { formatFinding } from "../../utils/beneficiaryText";
import { formatEnum } from "../../utils/enumText";
import { joinLines } from "../../utils/text";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import BeneficiaryRow from "./BeneficiaryRow";

// In dp at a font scale of 1. In a narrower window the badge leaves the reasons less than a word per line.
const MIN_WINDOW_WIDTH_FOR_BADGE = 300;

/** Someone who needs attention, with the reasons in `flags`. */
export default function FlaggedRow({ beneficiary, flags, centreName }) {
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width >= MIN_WINDOW_WIDTH_FOR_BADGE * fontScale;
  const levelText = formatEnum("nutritionStatus", "severe");

  return (
    <BeneficiaryRow
      beneficiary={beneficiary}
      subtitle={joinLines(!hasBadge && levelText, ...flags.map(formatFinding), centreName)}
      canTruncateSubtitle={false}
      trailing={hasBadge ? <Badge tone="severe" label={levelText} /> : <Icon name="alert-circle" color="severe" />}
    />
  );
}
