import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import BeneficiaryRow from "../../components/beneficiaries/BeneficiaryRow";
import ConfirmationSheet from "../../components/ui/ConfirmationSheet";
import { t } from "../../i18n";
import { describeBeneficiary } from "../../utils/beneficiaryText";
import { formatEnum } from "../../utils/enumText";
import { joinLines, joinParts } from "../../utils/text";

/** Warns about the `duplicates` of findLikelyDuplicates. Opening one leaves the form underneath as it is. */
export default function DuplicateSheet({ duplicates, today, onConfirm, onClose }) {
  const navigation = useNavigation();

  function openRecord(beneficiaryId) {
    onClose();
    navigation.navigate("BeneficiaryDetail", { beneficiaryId });
  }

  return (
    <ConfirmationSheet
      tone="moderate"
      icon="people-outline"
      title={t("beneficiaries.duplicate.title")}
      message={t("beneficiaries.duplicate.message")}
      confirmLabel={t("beneficiaries.duplicate.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View>
        {duplicates.map(({ beneficiary, reason }) => (
          <BeneficiaryRow
            key={beneficiary.id}
            beneficiary={beneficiary}
            subtitle={joinLines(
              joinParts(
                describeBeneficiary(beneficiary, today),
                beneficiary.status !== "active" && formatEnum("beneficiaryStatus", beneficiary.status),
              ),
              t(`beneficiaries.duplicate.reasons.${reason}`),
            )}
            onPress={() => openRecord(beneficiary.id)}
          />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
