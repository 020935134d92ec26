import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../hooks/useToday";
import { describeBeneficiary } from "../../utils/beneficiaryText";
import Row from "../ui/Row";
import BeneficiaryAvatar from "./BeneficiaryAvatar";

/** A Row with the beneficiary's picture, name and description that opens her record. `rowProps` override these. */
export default function BeneficiaryRow({ beneficiary, ...rowProps }) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Row
      title={beneficiary.name}
      subtitle={describeBeneficiary(beneficiary, today)}
      leading={<BeneficiaryAvatar beneficiary={beneficiary} />}
      onPress={() => navigation.navigate("BeneficiaryDetail", { beneficiaryId: beneficiary.id })}
      {...rowProps}
    />
  );
}
