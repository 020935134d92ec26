import accounts from "../../dev/accounts.json";
import { getLanguage, t } from "../../i18n";
import { chooseImportFile, openImport } from "../e2e/support/centreImport";
import { createTestSector } from "../support/testSector";
import { defineScreenshots } from "./defineScreenshots";

const buildCsv = (phone) => `Centres of Dewa project
Sector,AWC Code,AWC Name,Village,Toilet,AWW Name,Mobile
Dewa,09176010101,Rampur 1,Rampur,yes,,
Sanda,09176010201,सोनारी,Sonari,हाँ,Gita Devi,${phone}
Sanda,9.17601E+09,Kishanpur,Kishanpur,no,,
Sanda,09176010203,Bhagwanpur,Bhagwanpur,partly,,`;

defineScreenshots("imports", "from the file to the codes", async ({ openPhone, server, capture }) => {
  const phone = await openPhone((await createTestSector(server)).accounts.admin);
  await openImport(phone);
  await capture(phone, "start");

  await chooseImportFile(phone, "empty.csv", "Code,Name");
  await phone.getText(t("imports.errors.noRows")).waitFor();
  await capture(phone, "refusedFile");

  await chooseImportFile(phone, "centres.csv", buildCsv(getLanguage() === "en" ? "9123450001" : "9123450002"));
  await phone.getButton(t("imports.columns.action")).waitFor();
  await capture(phone, "columns");

  await phone.getButton(t("imports.columns.action")).click();
  await phone.getButton(t("imports.preview.action")).waitFor();
  await capture(phone, "preview", { height: 1100 });

  await phone.setOnline(false);
  await phone.getButton(t("imports.preview.action")).click();
  await phone.getButton(t("imports.preview.resume")).waitFor();
  await capture(phone, "interrupted");

  await phone.setOnline(true);
  await phone.getButton(t("imports.preview.resume")).click();
  await phone.getText(t("imports.result.title")).waitFor();
  await capture(phone, "result");
});

defineScreenshots("exports", "share sheet", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.worker);
  await phone.openTab("Reports");
  await phone.getButton(t("exports.shareReport")).click();
  await capture(phone, "shareReport");
});
