import { t } from "../../../i18n";

export async function openImport(phone) {
  await phone.returnToTabs();
  await phone.openTab("Sync");
  await phone.getRow(t("imports.title")).click();
}

/** Picks a file whose content is `buffer`, a Buffer or a string. */
export async function chooseImportFile(phone, name, buffer) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.getButton(t("imports.chooseFile")).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(buffer) });
}

/** Imports a file with the suggested columns, and waits for the result. */
export async function importFile(phone, name, buffer) {
  await chooseImportFile(phone, name, buffer);
  await phone.getButton(t("imports.columns.action")).click();
  await phone.getButton(t("imports.preview.action")).click();
  await phone.getText(t("imports.result.title")).waitFor();
}
