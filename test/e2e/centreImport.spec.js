import ExcelJS from "exceljs";

import { t } from "../../i18n";
import { createHttpClient } from "../support/apiSession";
import { readWorkbook, toRowObjects } from "../support/readWorkbook";
import { createTestSector } from "../support/testSector";
import { chooseImportFile, importFile, openImport } from "./support/centreImport";
import { expect, test } from "./support/fixtures";
import { getSharedBytes } from "./support/sharedFiles";

const listCentres = (server, sector) =>
  server.queryDatabase("SELECT code, name, rooms FROM centres_centre WHERE region_id = $1 ORDER BY code", [sector.id]);

test("importing again updates a centre instead of duplicating it", async ({ server, openPhone }) => {
  const { accounts, sector } = await createTestSector(server, { centreCount: 0 });
  const phone = await openPhone(accounts.admin);
  await openImport(phone);
  await importFile(phone, "centres.csv", "Sector;AWC Code;AWC Name;Rooms\nDewa;007;Sonari;1");

  await openImport(phone);
  await importFile(phone, "centres.csv", "Sector;AWC Code;AWC Name;Rooms\nDewa;7;Sonari;3");

  expect(await listCentres(server, sector)).toEqual([{ code: "007", name: "Sonari", rooms: 3 }]);
});

test("the codes spreadsheet lets an imported worker set her password", async ({ server, openPhone }) => {
  const { accounts } = await createTestSector(server);
  const phone = await openPhone(accounts.admin);
  await openImport(phone);
  await importFile(phone, "centres.csv", "Code,Name,AWW Name,Mobile\n008,Sonari,Gita Devi,+91 91234 50008");

  const sheets = await readWorkbook(await getSharedBytes(phone, phone.getButton("Share the codes")));

  const [row] = toRowObjects(sheets["Invitation codes"]);
  const redemption = { identifier: row["Worker phone"], code: row["Invitation code"], password: "neem-leaf-77" };
  const { data } = await createHttpClient(server).post("/auth/redeem-code", redemption);
  expect(data.profile).toMatchObject({ name: "Gita Devi", role: "worker", centreIds: [expect.any(String)] });
});

for (const language of ["en", "hi"]) {
  test.describe(language, () => {
    test.use({ language });

    test("every column of the filled-in template is recognized", async ({ server, openPhone }) => {
      const { accounts } = await createTestSector(server);
      const phone = await openPhone(accounts.admin);
      await openImport(phone);
      const template = await getSharedBytes(phone, phone.getButton(t("imports.shareTemplate")));
      const workbook = await new ExcelJS.Workbook().xlsx.load(template);
      workbook.worksheets[0].getRow(2).values = ["009", "Sonari"];

      const response = phone.page.waitForResponse((candidate) => candidate.request().method() === "POST");
      await chooseImportFile(phone, "template.xlsx", await workbook.xlsx.writeBuffer());

      const { suggestedIndexes, rowCount } = await (await response).json();
      expect({ rowCount, columnCount: Object.keys(suggestedIndexes).length }).toEqual({ rowCount: 1, columnCount: 21 });
    });
  });
}
