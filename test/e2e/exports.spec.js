import accounts from "../../dev/accounts.json";
import { t } from "../../i18n";
import { readWorkbook, toRowObjects } from "../support/readWorkbook";
import { createTestSector } from "../support/testSector";
import { expect, test } from "./support/fixtures";
import { getSharedBytes, printSharedDocument } from "./support/sharedFiles";

const CENTRE_CODE = "09157010214";

async function openShareSheet(phone) {
  await phone.setOnline(false);
  await phone.openTab("Reports");
  await phone.getButton(t("exports.shareReport")).click();
}

function expectA4Document({ information, fonts }, language) {
  expect(information).toMatch(/Page size:.*\(A4\)/);
  if (language === "hi") expect(fonts).toMatch(/Devanagari/);
}

for (const language of ["en", "hi"]) {
  test.describe(language, () => {
    test.use({ language });

    test("shares the month's report, attendance register and workbook without network", async ({ openPhone }) => {
      const phone = await openPhone(accounts.worker);
      await openShareSheet(phone);

      for (const name of ["progressReport", "attendanceRegister"]) {
        const pdf = await printSharedDocument(phone, phone.getRow(t(`exports.${name}`)), `${name}-${language}`);
        expectA4Document(pdf, language);
        expect(pdf.pageTexts[0]).toContain(CENTRE_CODE);
      }
      const sheets = await readWorkbook(await getSharedBytes(phone, phone.getRow(t("exports.workbook"))));
      expect(toRowObjects(sheets[t("exports.sheets.centres")])[0][t("exports.labels.code")]).toBe(CENTRE_CODE);
    });

    test("shares a growth card", async ({ openPhone, server }) => {
      const [child] = await server.queryDatabase(
        `SELECT b.name FROM beneficiaries_beneficiary b JOIN centres_centre c ON c.id = b.centre_id
         JOIN beneficiaries_entry e ON e.beneficiary_id = b.id AND e.nutrition_status = 'severe'
         WHERE c.code = $1 AND b.status = 'active' ORDER BY e.date DESC`,
        [CENTRE_CODE],
      );
      const phone = await openPhone(accounts.worker);
      await phone.getRow(child.name).first().click();
      await phone.getRadio(t("beneficiaries.detail.tabs.growth")).click();

      const pdf = await printSharedDocument(
        phone,
        phone.getButton(t("exports.shareGrowthCard")),
        `growthCard-${language}`,
      );

      expectA4Document(pdf, language);
      expect(pdf.pageTexts[0]).toContain("WHO");
    });

    test("shares an inspection", async ({ openPhone }) => {
      const phone = await openPhone(accounts.worker);
      await phone.openTab("Centres");
      await phone.getRow(CENTRE_CODE).click();
      await phone.getButton(t("centres.detail.monitoring")).click();
      await phone.getRow(accounts.supervisor.name).first().click();

      const pdf = await printSharedDocument(
        phone,
        phone.getButton(t("exports.shareInspection")),
        `inspection-${language}`,
      );

      expectA4Document(pdf, language);
      expect(pdf.pageTexts[0]).toContain(accounts.supervisor.name);
    });
  });
}

test("repeats the table header on each page of a long report", async ({ openPhone, server }) => {
  const sector = await createTestSector(server, { centreCount: 120 });
  const phone = await openPhone(sector.accounts.supervisor);
  await openShareSheet(phone);

  const { pageTexts } = await printSharedDocument(phone, phone.getRow("Monthly progress report"), "longReport");

  const tablePages = pageTexts.filter((text) => /Centre \d+/.test(text));
  expect(tablePages.length).toBeGreaterThan(2);
  expect(tablePages.filter((text) => !text.includes("By centre"))).toEqual([]);
});
