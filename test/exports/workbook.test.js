import { setCentresPulledAt, replaceCentreDownloads } from "../../database/centreDownloadRepository";
import { storePulledRecords } from "../../database/pulledRecordRepository";
import { getReport } from "../../database/reportRepository";
import { exportReportWorkbook } from "../../exports/exportFiles";
import { setLanguage } from "../../i18n";
import { BENEFICIARY_ID, buildCentre, buildChild, buildGrowthEntry, CENTRE_ID, TODAY } from "../support/factories";
import { readWorkbook, toRowObjects } from "../support/readWorkbook";
import { openTestDatabase } from "../support/testDatabase";

async function exportSheets({ child, entries = [buildGrowthEntry()], otherCentres = [] } = {}) {
  const database = await openTestDatabase();
  await storePulledRecords(database, {
    centres: [buildCentre({ id: CENTRE_ID, code: "00123" }), ...otherCentres],
    beneficiaries: [buildChild({ id: BENEFICIARY_ID, ...child })],
    entries,
  });
  await replaceCentreDownloads(database, [CENTRE_ID]);
  await setCentresPulledAt(database, [CENTRE_ID], "2026-06-15T06:30:00.000Z");
  const report = await getReport(database, { scope: {}, month: "2026-06", today: TODAY });
  return readWorkbook((await exportReportWorkbook({ database }, report)).bytes);
}

beforeEach(() => setLanguage("en"));

test.each([
  ["en", ["Summary", "Centres", "Beneficiaries", "Growth"]],
  ["hi", ["सारांश", "केंद्र", "लाभार्थी", "वृद्धि"]],
])("names the four sheets in %s", async (language, expectedNames) => {
  setLanguage(language);

  expect(Object.keys(await exportSheets())).toEqual(expectedNames);
});

test("writes a figure as a number", async () => {
  expect((await exportSheets()).Summary).toContainEqual(["Beneficiaries", "Children", 1]);
});

test("keeps the leading zeros of a centre code", async () => {
  expect(toRowObjects((await exportSheets()).Centres)[0]["Centre code"]).toBe("00123");
});

test("writes a date of birth as a date cell at midnight", async () => {
  const [row] = toRowObjects((await exportSheets()).Beneficiaries);

  expect(row["Date of birth"].toISOString()).toBe("2024-06-15T00:00:00.000Z");
});

test("masks an ID number", async () => {
  const sheets = await exportSheets({ child: { idType: "rch", idNumber: "109876543210" } });

  expect(toRowObjects(sheets.Beneficiaries)[0]["ID number"]).toBe("•••• 3210");
});

test.each(["=1+1", "<b>Asha</b>", "आशा कुमारी"])("keeps the name %s as text", async (name) => {
  expect(toRowObjects((await exportSheets({ child: { name } })).Beneficiaries)[0].Name).toBe(name);
});

test("writes measurements as numbers with their results", async () => {
  const sheets = await exportSheets({ entries: [buildGrowthEntry({ data: { weightKg: 11.5, muacCm: 11 } })] });

  expect(toRowObjects(sheets.Growth)).toMatchObject([
    { "Weight (kg)": 11.5, "MUAC (cm)": 11, "MUAC status": "Severe", Underweight: "Normal" },
  ]);
});

test("leaves out an entry marked as entered in error", async () => {
  const sheets = await exportSheets({ entries: [buildGrowthEntry({ isEnteredInError: true })] });

  expect(sheets.Growth).toEqual([["This phone has no records for this month."]]);
});

test("says when the phone does not hold the people of every centre", async () => {
  const sheets = await exportSheets({ otherCentres: [buildCentre({ code: "00124" })] });

  expect(sheets.Summary).toContainEqual([expect.stringContaining("cover the 1 of 2 centres")]);
});
