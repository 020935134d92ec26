import BeneficiaryAvatar from "../beneficiaries/BeneficiaryAvatar";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

/** A person whom a tap anywhere on the row ticks or unticks. */
export default function TickRow({ beneficiary, isTicked, ...rowProps }) {
  return (
    <Row
      role="checkbox"
      aria-checked={isTicked}
      title={beneficiary.name}
      leading={<BeneficiaryAvatar beneficiary={beneficiary} size={40} />}
      trailing={
        <Icon
          name={isTicked ? "checkmark-circle" : "ellipse-outline"}
          size={30}
          color={isTicked ? "primary" : "secondaryText"}
        />
      }
      {...rowProps}
    />
  );
}
