import { View } from "react-native";

import Row from "../../components/ui/Row";
import Sheet from "../../components/ui/Sheet";
import { t } from "../../i18n";
import { formatMaskedId } from "../../utils/beneficiaryText";
import { formatDateWithYear } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { formatPhone, joinParts } from "../../utils/text";

function formatDetails(beneficiary, centre) {
  const { dob, isDobEstimated, phone, idType, idNumber, lmpDate, deliveryDate, socialCategory } = beneficiary;
  return {
    dob: joinParts(formatDateWithYear(dob), isDobEstimated && t("beneficiaries.detail.estimated")),
    lmpDate: lmpDate && formatDateWithYear(lmpDate),
    deliveryDate: deliveryDate && formatDateWithYear(deliveryDate),
    guardianName: beneficiary.guardianName,
    phone: phone && formatPhone(phone),
    idNumber: idNumber && joinParts(idType && formatEnum("idType", idType), formatMaskedId(idNumber)),
    socialCategory: socialCategory && formatEnum("socialCategory", socialCategory),
    hasDisability: beneficiary.hasDisability && t("common.yes"),
    centre: centre?.name,
    registrationDate: formatDateWithYear(beneficiary.registrationDate),
  };
}

function formatLabel(field, { type }) {
  const isChildGuardian = field === "guardianName" && type === "child";
  return t(isChildGuardian ? "beneficiaries.form.childGuardian" : `beneficiaries.fields.${field}`);
}

export default function PersonalDetailsSheet({ beneficiary, centre }) {
  const details = Object.entries(formatDetails(beneficiary, centre)).filter(([, text]) => text);

  return (
    <Sheet title={t("beneficiaries.actions.details")} subtitle={beneficiary.name}>
      <View>
        {details.map(([field, text]) => (
          <Row key={field} title={formatLabel(field, beneficiary)} value={text} />
        ))}
      </View>
    </Sheet>
  );
}
