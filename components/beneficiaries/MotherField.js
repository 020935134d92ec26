import { listPossibleMothers } from "../../domain/family";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { describeBeneficiary } from "../../utils/beneficiaryText";
import { formatPhone, joinParts } from "../../utils/text";
import OptionSheet from "../ui/OptionSheet";
import PickerField from "../ui/PickerField";
import PictureTile from "../ui/PictureTile";
import BeneficiaryAvatar from "./BeneficiaryAvatar";

/** Links the child of `form` to a woman among the centre's `beneficiaries`, and prefills her phone number. */
export default function MotherField({ form, beneficiaries, today }) {
  const { openSheet } = useSheets();
  const { motherId, phone } = form.values;
  const findMother = (id) => beneficiaries.find((beneficiary) => beneficiary.id === id);
  const mother = findMother(motherId);

  function selectMother(id) {
    form.setValue("motherId", id);
    const hasOwnPhone = phone !== "" && phone !== mother?.phone;
    if (id && !hasOwnPhone) {
      form.setValue("phone", findMother(id).phone ?? "");
    }
  }

  function openMotherSheet() {
    const options = listPossibleMothers(beneficiaries).map((woman) => ({
      value: woman.id,
      label: woman.name,
      subtitle: joinParts(
        describeBeneficiary(woman, today),
        woman.guardianName,
        woman.phone && formatPhone(woman.phone),
      ),
      leading: <BeneficiaryAvatar beneficiary={woman} />,
    }));
    const noMotherOption = {
      value: null,
      label: t("beneficiaries.form.noMother"),
      subtitle: t("beneficiaries.form.noMotherHint"),
      leading: <PictureTile icon="unlink-outline" tint="grey" />,
    };
    openSheet(OptionSheet, {
      title: t("beneficiaries.form.chooseMother"),
      options: [noMotherOption, ...options],
      value: motherId,
      onSelect: selectMother,
    });
  }

  return (
    <PickerField
      label={t("beneficiaries.fields.mother")}
      icon="link-outline"
      text={mother?.name}
      placeholder={t("beneficiaries.form.chooseMother")}
      onPress={openMotherSheet}
    />
  );
}
