import { t } from "../../../i18n";

export const CODE_PATTERN = /\b\d{4} \d{4}\b/;

/** Opens "admin.users.title" or "admin.regions.title" from an administrator's Home. */
export async function openAdministration(phone, titleKey) {
  await phone.returnToTabs();
  await phone.openTab("Home");
  await phone.getRow(new RegExp(`^${t(titleKey)}`)).click();
}

/** Fills the invitation form from the user list. `selection` is the text of a centre's or a sector's checkbox. */
export async function fillInvitation(phone, { name, phone: phoneNumber, email = "", selection }) {
  await phone.getButton(t("admin.users.invite")).click();
  await phone.getField(t("admin.form.name")).fill(name);
  await phone.getField(t("admin.form.phone")).fill(phoneNumber);
  await phone.getField(t("admin.form.email")).fill(email);
  await phone.getRow(`${t("admin.form.centres")}: `).click();
  await phone.page.getByRole("checkbox", { name: selection }).click();
}

/** Opens the confirmation of `action`, a key of admin.actions, on a user's screen, and confirms it. */
export async function runUserAction(phone, action) {
  await phone.getButton(t(`admin.actions.${action}.label`)).click();
  await phone.getText(t(`admin.actions.${action}.message`)).waitFor();
  await phone.getButton(t(`admin.actions.${action}.confirm`)).click();
}

export function readIssuedCode(phone) {
  return phone.getText(/^\d{4} \d{4}$/).textContent();
}

export async function fillNewPassword(phone, password) {
  await phone.getField(t("admin.password.new")).fill(password);
  await phone.getField(t("admin.password.repeat")).fill(password);
}

/** Fills and submits the open code screen. */
export async function submitCode(phone, { identifier, code, password }) {
  await phone.getField(t("admin.setPassword.code")).fill(code);
  await phone.getField(t("auth.identifier")).fill(identifier);
  await fillNewPassword(phone, password);
  await phone.getButton(t("admin.setPassword.submit")).click();
}

export async function redeemInvitation(phone, credentials) {
  await phone.getButton(t("auth.haveInvitation")).click();
  await submitCode(phone, credentials);
  await phone.page.getByRole("tablist").waitFor();
}

export async function openChangePassword(phone) {
  await phone.openTab("Sync");
  await phone.getRow(t("admin.password.title")).click();
}
