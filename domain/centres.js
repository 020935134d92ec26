import sortBy from "lodash/sortBy";

import { FACILITIES } from "./enums";
import { getNameSortKey } from "./nameOrder";
import { normalizeSearchText } from "./normalization";

const IS_MISSING_BY_FIELD = {
  photo: (centre) => !centre.photoKey,
  location: (centre) => typeof centre.lat !== "number",
  village: (centre) => !centre.village,
  district: (centre) => !centre.district,
  state: (centre) => !centre.state,
  rooms: (centre) => !centre.rooms,
  buildingCondition: (centre) => !centre.buildingCondition,
};

/** Returns the parts of the profile that are still empty. */
export function listProfileGaps(centre) {
  return Object.keys(IS_MISSING_BY_FIELD).filter((field) => IS_MISSING_BY_FIELD[field](centre));
}

export function countFacilities(centre) {
  return FACILITIES.filter((facility) => centre.facilities[facility]).length;
}

/** Returns the other centre of the same region that has the code of `centre` in any letter case, or null. */
export function findCodeDuplicate(centre, centres) {
  const code = centre.code.toLowerCase();
  const isDuplicate = (other) =>
    other.id !== centre.id && other.regionId === centre.regionId && other.code.toLowerCase() === code;
  return centres.find(isDuplicate) ?? null;
}

export function sortCentres(centres) {
  return sortBy(centres, [getNameSortKey, "code"]);
}

/** Normalizes the searched text once, so that filterCentres can run on every keystroke. */
export function buildCentreIndex(centres) {
  return sortCentres(centres).map((centre) => ({
    centre,
    name: normalizeSearchText(`${centre.name} ${centre.village}`),
    code: normalizeSearchText(centre.code),
  }));
}

// A word of one or two characters occurs in nearly every code: "Rampur 1" must not find "Rampur 2" by its code.
const MIN_CODE_FRAGMENT_LENGTH = 3;

function matchesWords({ name, code }, words) {
  const canMatchCode = (word) => words.length === 1 || word.length >= MIN_CODE_FRAGMENT_LENGTH;
  return words.every((word) => name.includes(word) || (canMatchCode(word) && code.includes(word)));
}

/** Returns the centres of `index` that match every word of `searchText` and each given filter; `regionIds` is a Set. */
export function filterCentres(index, { searchText = "", regionIds, missingFacility, buildingCondition }) {
  const words = normalizeSearchText(searchText).split(" ");
  return index
    .filter((entry) => matchesWords(entry, words))
    .map(({ centre }) => centre)
    .filter((centre) => !regionIds || regionIds.has(centre.regionId))
    .filter((centre) => !missingFacility || !centre.facilities[missingFacility])
    .filter((centre) => !buildingCondition || centre.buildingCondition === buildingCondition);
}
