import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";

import { sortByName } from "../domain/nameOrder";
import { normalizeSearchText } from "../domain/normalization";
import { getSubtreeIds } from "../domain/regionTree";
import { getUserStatus } from "../domain/users";
import { getRecord, listRecords } from "./recordRepository";
import { loadRegionTree } from "./regionRepository";

export const USER_TABLES = ["users", "regions", "centres"];

/** Returns `{ id, name, code, regionId }` of every centre, without parsing whole records. */
function listCentreNames(database) {
  return database.query("SELECT id, name, code, region_id AS regionId FROM centres WHERE deleted = 0");
}

/** Returns `{ tree, centres }`: everything that a user can be assigned to. */
export async function loadAssignmentOptions(database) {
  return { tree: await loadRegionTree(database), centres: await listCentreNames(database) };
}

function describeUser(user, tree, centresById, currentTime) {
  const centres = user.centreIds.map((centreId) => centresById[centreId]).filter(Boolean);
  const regionName = tree.regionsById[user.regionId]?.name;
  return { ...user, status: getUserStatus(user, currentTime), regionName, centres: sortByName(centres) };
}

/** Returns the users of the subtree of `regionId` by name, each with `status`, `regionName`, `centres` and `searchText`. */
export async function listManagedUsers(database, { regionId }) {
  const { tree, centres } = await loadAssignmentOptions(database);
  const centresById = keyBy(centres, "id");
  const records = await listRecords(database, "users", { regionId: [...getSubtreeIds(tree, regionId)] });
  const users = records.map((record) => {
    const user = describeUser(record, tree, centresById, database.getCurrentTime());
    const searchedValues = [user.name, user.email, user.regionName, ...user.centres.map(({ name }) => name)];
    return { ...user, searchText: normalizeSearchText(searchedValues.join(" ")) };
  });
  return sortBy(users, "searchText");
}

/** Returns the user with `status`, `regionName` and `centres`, or null if the phone lacks her contact details. */
export async function getManagedUser(database, { userId }) {
  const user = await getRecord(database, "users", userId);
  if (!user?.phone) return null;
  const { tree, centres } = await loadAssignmentOptions(database);
  return describeUser(user, tree, keyBy(centres, "id"), database.getCurrentTime());
}
