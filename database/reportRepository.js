import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";

import { getNameSortKey, sortByName } from "../domain/nameOrder";
import { buildRegionTree } from "../domain/regionTree";
import { findCommonRegion, listAreas, listFilterRegions, listScopeCentres } from "../domain/summary/areas";
import { listFigurePeople } from "../domain/summary/centreSummary";
import { sumFigures } from "../domain/summary/figures";
import { getPeriod } from "../domain/summary/period";
import { queryRecordSets, selectRecords } from "./recordSelections";
import { listMonthSummaries, loadCentreRecords, SUMMARY_TABLES } from "./summaryRepository";

/**
 * @typedef {object} Report
 * @property {import("../domain/summary/areas").ReportScope} scope
 * @property {?string} name The centre or region that the report covers; null for all of several centres.
 * @property {?string} commonRegionName The deepest region that holds all of `centres`.
 * @property {object[]} centres By name.
 * @property {?object} centre Set if the report covers exactly one centre.
 * @property {string} month
 * @property {string} endDate The day that the figures are as of.
 * @property {string} today
 * @property {import("../domain/summary/figures").Figures} figures The sum over `summaries`.
 * @property {object[]} summaries The Summary of each centre, with its `centre`, by centre name.
 * @property {object[]} areas The next drill-down level, as listAreas returns it, with the `figures` of each area.
 * @property {number} unavailableCount The centres whose summary has not reached the phone.
 */

export const REPORT_TABLES = [...SUMMARY_TABLES, "regions"];

/** Returns the `centres` of `scope`, by name, and the region `tree`. */
export async function loadScopeCentres(database, scope) {
  const { regions, centres } = await queryRecordSets(database, {
    regions: selectRecords("regions"),
    centres: selectRecords("centres", { id: scope.centreId }),
  });
  const tree = buildRegionTree(regions);
  return { tree, centres: sortByName(listScopeCentres(centres, tree, scope)) };
}

/** @returns {Promise<Report>} */
export async function getReport(database, { scope, month, today }) {
  const { centres, tree } = await loadScopeCentres(database, scope);
  const centreIds = centres.map(({ id }) => id);
  const summaries = await listMonthSummaries(database, { centreIds, month, today });
  const summariesByCentreId = keyBy(summaries, "centreId");
  const areas = listAreas(centres, tree).map((area) => ({
    ...area,
    figures: sumFigures(area.centreIds.map((id) => summariesByCentreId[id].figures)),
  }));
  const centre = centres.length === 1 ? centres[0] : null;

  return {
    scope,
    name: (tree.regionsById[scope.regionId] ?? centre)?.name ?? null,
    commonRegionName: findCommonRegion(centres, tree)?.name ?? null,
    centres,
    centre,
    month,
    endDate: getPeriod(month, today).endDate,
    today,
    figures: sumFigures(areas.map(({ figures }) => figures)),
    summaries: summaries.map((summary, index) => ({ ...summary, centre: centres[index] })),
    areas,
    unavailableCount: summaries.filter(({ isAvailable }) => !isAvailable).length,
  };
}

/** Returns the `regions` and `centres` that a report can be narrowed to, and the region `tree`. */
export async function listReportScopes(database) {
  const { centres, tree } = await loadScopeCentres(database, {});
  return { tree, centres, regions: listFilterRegions(centres, tree) };
}

/** Returns the `[{ beneficiary, amount }]` behind the figure at `path` of a held centre, by name. */
export async function listCentreFigurePeople(database, { centreId, path, month, today }) {
  const records = await loadCentreRecords(database, { centreId, month, today });
  return sortBy(listFigurePeople(records, { path, month, today }), ({ beneficiary }) => getNameSortKey(beneficiary));
}
