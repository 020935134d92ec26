import { getAttendanceData, getGrowthCardData, getReportPeople } from "../database/exportRepository";
import { toIndiaDate } from "../domain/calendar";
import { t } from "../i18n";
import { formatReportName } from "../utils/reportText";
import { buildAttendanceRegister } from "./attendanceRegister";
import { buildFileName } from "./fileName";
import { buildGrowthCard } from "./growthCard";
import { buildInspectionReport } from "./inspectionReport";
import { buildProgressReport } from "./progressReport";
import { buildReportWorkbook } from "./reportWorkbook";
import { WORKBOOK_MIME_TYPE } from "./workbook";

// Each export takes `{ database, printing, today }` and its subject, and returns a file for the sharing service.

async function printDocument(printing, document, nameParts) {
  const uri = await printing.printToFile(document);
  return { uri, fileName: buildFileName(nameParts, "pdf"), mimeType: "application/pdf" };
}

const listReportNameParts = (report) => [t("exports.progressReport"), report.month, formatReportName(report)];

export function exportProgressReport({ printing }, report) {
  return printDocument(printing, buildProgressReport(report), listReportNameParts(report));
}

export async function exportReportWorkbook({ database }, report) {
  const bytes = buildReportWorkbook(report, await getReportPeople(database, report));
  return { bytes, fileName: buildFileName(listReportNameParts(report), "xlsx"), mimeType: WORKBOOK_MIME_TYPE };
}

export async function exportAttendanceRegister({ database, printing, today }, { centreId, month }) {
  const data = await getAttendanceData(database, { centreId, month, today });
  const nameParts = [t("exports.attendanceRegister"), month, data.centre.name];
  return printDocument(printing, buildAttendanceRegister(data), nameParts);
}

export async function exportGrowthCard({ database, printing, today }, child) {
  const document = buildGrowthCard(await getGrowthCardData(database, { child, today }));
  return printDocument(printing, document, [t("exports.growthCard"), child.name]);
}

export function exportInspection({ printing, today }, result) {
  const nameParts = [t("monitoring.inspection"), toIndiaDate(result.inspection.date), result.centre.name];
  return printDocument(printing, buildInspectionReport(result, today), nameParts);
}
