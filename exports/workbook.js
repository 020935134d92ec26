import { countDays } from "../domain/calendar";

export const WORKBOOK_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const SERIAL_EPOCH = "1899-12-30";
const COLUMN_WIDTH_RANGE = { min: 11, max: 45 };

/** A date as an integer serial: the library's own conversion of a Date is ten seconds off in India's time zone. */
export function toDateCell(date) {
  return date ? { t: "n", v: countDays(SERIAL_EPOCH, date), z: "dd-mm-yyyy" } : null;
}

export function toPercentageCell(percentage) {
  return percentage === null ? null : { t: "n", v: percentage / 100, z: "0.0%" };
}

// The text format keeps a string as text even after someone edits the cell in a spreadsheet program.
const toCell = (value) => (typeof value === "string" ? { t: "s", v: value, z: "@" } : (value ?? null));

function getColumnWidths(rows) {
  const widths = [];
  for (const row of rows) {
    row.forEach((value, index) => {
      widths[index] = Math.max(widths[index] ?? COLUMN_WIDTH_RANGE.min, typeof value === "string" ? value.length : 0);
    });
  }
  return widths.map((width) => ({ wch: Math.min(width + 2, COLUMN_WIDTH_RANGE.max) }));
}

/** Returns the bytes of an XLSX file. A sheet is `{ name, rows }`; a value is a string, a number, a cell or null. */
export function writeWorkbook(sheets) {
  // Evaluating the library takes long on a slow phone, so it is not loaded at start-up.
  const { utils, write } = require("xlsx");
  const workbook = utils.book_new();
  for (const { name, rows } of sheets) {
    const sheet = utils.aoa_to_sheet(
      rows.map((row) => row.map(toCell)),
      { dense: true },
    );
    sheet["!cols"] = getColumnWidths(rows);
    utils.book_append_sheet(workbook, sheet, name);
  }
  return new Uint8Array(write(workbook, { type: "array", bookType: "xlsx", bookSST: true, compression: true }));
}
