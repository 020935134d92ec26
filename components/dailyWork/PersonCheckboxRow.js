import BeneficiaryAvatar from "../beneficiaries/BeneficiaryAvatar";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

/** A person as a checkbox; the whole row is the touch target. */
export default function PersonCheckboxRow({ beneficiary, isChecked, ...rowProps }) {
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      title={beneficiary.name}
      leading={<BeneficiaryAvatar beneficiary={beneficiary} size={40} />}
      trailing={
        <Icon
          name={isChecked ? "checkmark-circle" : "ellipse-outline"}
          size={30}
          color={isChecked ? "primary" : "secondaryText"}
        />
      }
      {...rowProps}
    />
  );
}
