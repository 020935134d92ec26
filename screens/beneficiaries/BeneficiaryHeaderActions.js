import { useNavigation } from "@react-navigation/native";

import CallButton from "../../components/beneficiaries/CallButton";
import IconButton from "../../components/ui/IconButton";
import OptionSheet from "../../components/ui/OptionSheet";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { useBeneficiaryActions } from "./useBeneficiaryActions";

export default function BeneficiaryHeaderActions({ profile, today }) {
  const { beneficiary, family } = profile;
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const actions = useBeneficiaryActions(profile, today);

  function openMenu() {
    openSheet(OptionSheet, {
      title: beneficiary.name,
      options: actions.map(({ name, label, icon, color }) => ({ value: name, label, icon, color })),
      onSelect: (name) => actions.find((action) => action.name === name).run(),
    });
  }

  function openForm() {
    navigation.navigate("BeneficiaryForm", { centreId: beneficiary.centreId, beneficiaryId: beneficiary.id });
  }

  return (
    <>
      <CallButton beneficiary={beneficiary.phone ? beneficiary : (family.mother ?? beneficiary)} />
      <IconButton icon="create-outline" label={t("common.edit")} onPress={openForm} />
      <IconButton icon="ellipsis-horizontal" label={t("common.moreActions")} onPress={openMenu} />
    </>
  );
}
