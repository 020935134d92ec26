import ExcelJS from "exceljs";

/** Reads XLSX bytes with another library than the app's, and returns each sheet's rows of cell values by sheet name. */
export async function readWorkbook(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const readRows = (sheet) => sheet.getRows(1, sheet.rowCount).map((row) => Array.from(row.values).slice(1));
  return Object.fromEntries(workbook.worksheets.map((sheet) => [sheet.name, readRows(sheet)]));
}

/** Returns the rows below the first, as objects keyed by its headings. */
export function toRowObjects([headings, ...rows]) {
  return rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
}
