import keyBy from "lodash/keyBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { buildSearchKeys, searchRows } from "../domain/beneficiarySearch";
import { applyStatusChanges } from "../domain/statusChanges";
import { listCentreBeneficiaries } from "./beneficiaryRepository";
import { getDailyCentreValues } from "./centreCache";
import { listDownloadedCentreIds } from "./centreDownloadRepository";
import { getSyncStatuses } from "./queueRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";
import { getRiskStatuses } from "./riskRepository";

export const LIST_TABLES = ["centres", "centre_downloads", "beneficiaries", "entries", "sync_queue"];
const MAX_SEARCH_RESULT_COUNT = 50;

async function buildRows(database, beneficiaries, today) {
  const centreIds = uniq(beneficiaries.map(({ centreId }) => centreId));
  const riskStatuses = await getRiskStatuses(database, { centreIds, today });
  const syncStatuses = await getSyncStatuses(database);
  return beneficiaries.map((beneficiary) => ({
    id: beneficiary.id,
    beneficiary,
    riskStatus: riskStatuses.get(beneficiary.id) ?? null,
    syncStatus: syncStatuses.get(beneficiary.id) ?? null,
  }));
}

/** Returns `{ id, beneficiary, riskStatus, syncStatus }` and the search keys of each beneficiary of the centre. */
export async function getBeneficiaryList(database, { centreId, today }) {
  const beneficiaries = await listCentreBeneficiaries(database, { centreId, today });
  const searchKeys = buildSearchKeys(beneficiaries);
  const rows = await buildRows(database, beneficiaries, today);
  return rows.map((row, index) => ({ ...row, ...searchKeys[index] }));
}

async function buildSearchIndex(database, { centreId, today }) {
  const beneficiaries = await listCentreBeneficiaries(database, { centreId, today });
  return buildSearchKeys(beneficiaries).map((searchKeys, index) => ({
    ...searchKeys,
    id: beneficiaries[index].id,
    isActive: beneficiaries[index].status === "active",
  }));
}

const SEARCH_INDEX = { name: "searchIndex", tables: ["beneficiaries"], computeValue: buildSearchIndex };

/** Returns the search keys, `id` and `isActive` of every beneficiary of `centreIds`. */
export async function getSearchIndex(database, { centreIds, today }) {
  return [...(await getDailyCentreValues(database, SEARCH_INDEX, { centreIds, today })).values()].flat();
}

/**
 * Searches every centre that the phone holds. Returns `matchCount`, the best matches as `rows` with their `centre`,
 * and the `centreCount` searched. A blank `searchText` matches nobody, but still fills the index.
 */
export async function searchBeneficiaries(database, { searchText, today }) {
  const centreIds = await listDownloadedCentreIds(database);
  const searchIndex = await getSearchIndex(database, { centreIds, today });
  const isSearchBlank = searchText.trim() === "";
  const matches = isSearchBlank ? [] : searchRows(searchIndex, searchText);
  const bestIds = partition(matches, "isActive")
    .flat()
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map(({ id }) => id);

  const { records, centres } = await queryRecordSets(database, {
    records: selectRecords("beneficiaries", { id: bestIds }),
    centres: selectRecords("centres", { id: centreIds }),
  });
  const beneficiaries = sortBy(records, ({ id }) => bestIds.indexOf(id)).map((record) =>
    applyStatusChanges(record, today),
  );
  const rows = await buildRows(database, beneficiaries, today);
  const centresById = keyBy(centres, "id");
  return {
    rows: rows.map((row) => ({ ...row, centre: centresById[row.beneficiary.centreId] })),
    isSearchBlank,
    matchCount: matches.length,
    centreCount: centreIds.length,
  };
}

export async function hasAnyBeneficiary(database) {
  const rows = await database.query("SELECT 1 FROM beneficiaries WHERE deleted = 0 LIMIT 1");
  return rows.length > 0;
}
