import { t } from "../i18n";
import { formatAddress } from "../utils/centreText";

/** Returns the `[label, value]` pairs that identify `centre` at the top of a document. */
export function listCentreDetails(centre) {
  return [
    [t("exports.labels.centre"), centre.name],
    [t("exports.labels.code"), centre.code],
    [t("exports.labels.address"), formatAddress(centre)],
  ];
}

export function listReportDetails(report) {
  if (report.centre) return listCentreDetails(report.centre);
  return [
    [t("exports.labels.region"), report.name ?? report.commonRegionName ?? t("reports.allCentres")],
    [t("exports.labels.centreCount"), report.centres.length],
  ];
}
