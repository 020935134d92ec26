import cloneDeep from "lodash/cloneDeep";
import get from "lodash/get";
import set from "lodash/set";

// Every save writes a unique marker into one text field, which identifies that version wherever it ends up.
const MARKER_PATH_BY_COLLECTION = {
  centres: "village",
  beneficiaries: "name",
  entries: "data.note",
  homeVisits: "findings",
};

export const SIMULATED_COLLECTIONS = Object.keys(MARKER_PATH_BY_COLLECTION);

export function getMarker(collection, record) {
  return get(record, MARKER_PATH_BY_COLLECTION[collection]);
}

export function applyMarker(collection, record, marker) {
  return set(cloneDeep(record), MARKER_PATH_BY_COLLECTION[collection], marker);
}
