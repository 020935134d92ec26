import { toIndiaDate } from "../domain/calendar";
import { IMPORT_FIELDS } from "../domain/centreImport";
import { t } from "../i18n";
import { buildFileName } from "./fileName";
import { toDateCell, WORKBOOK_MIME_TYPE, writeWorkbook } from "./workbook";

// Empty text cells keep a spreadsheet program from dropping the leading zeros of the codes typed into them.
const TEMPLATE_ROW_COUNT = 2000;

function buildWorkbookFile(name, rows) {
  return {
    bytes: writeWorkbook([{ name, rows }]),
    fileName: buildFileName([name], "xlsx"),
    mimeType: WORKBOOK_MIME_TYPE,
  };
}

export function exportImportTemplate() {
  const headings = IMPORT_FIELDS.map((field) => t(`imports.fields.${field}`));
  return buildWorkbookFile(t("imports.templateName"), [headings, ...Array(TEMPLATE_ROW_COUNT).fill([""])]);
}

export function exportInvitationCodes(context, invitations) {
  const headings = [
    ...["name", "workerName", "workerPhone", "workerEmail"].map((field) => t(`imports.fields.${field}`)),
    t("imports.codes.code"),
    t("imports.codes.validUntil"),
  ];
  const rows = invitations.map(({ centreNames, name, phone, email, code, expiresAt }) => [
    centreNames.join(", "),
    name,
    phone,
    email,
    code,
    toDateCell(toIndiaDate(expiresAt)),
  ]);
  return buildWorkbookFile(t("imports.codes.name"), [headings, ...rows]);
}
