import { t } from "../../../i18n";

/** Opens the beneficiary list of `centre` from the Centres tab. */
export async function openBeneficiaryList(phone, centre) {
  await phone.openTab("Centres");
  await phone.getRow(centre.name).last().click();
  await phone.getButton(t("beneficiaries.list.title")).click();
}

/** Fills the required fields of a boy in the open beneficiary form. */
export async function fillChildForm(phone, { name, dob }) {
  await phone.getField(t("beneficiaries.fields.name")).fill(name);
  await phone.fillDate(t("beneficiaries.fields.dob"), dob);
  await phone.getRadio(t("enums.sex.male")).click();
}
