import { FACILITIES } from "./enums";

export const REQUIRED_IMPORT_FIELDS = ["code", "name"];
export const IMPORT_FIELDS = [
  ...REQUIRED_IMPORT_FIELDS,
  ...["project", "sector", "village", "district", "state", "lat", "lng", "rooms", "buildingCondition"],
  ...FACILITIES,
  ...["workerName", "workerPhone", "workerEmail"],
];

/** Returns the regions, centres and workers of `preview` that an import has to send. */
export function selectImportItems(preview, { shouldReissueCodes }) {
  const workerOutcomes = ["new", "assigned", ...(shouldReissueCodes ? ["invited"] : [])];
  return {
    regions: preview.regions,
    centres: preview.centres.filter(({ outcome }) => outcome !== "unchanged").map(({ record }) => record),
    workers: preview.workers.filter(({ outcome }) => workerOutcomes.includes(outcome)),
  };
}

export function countImportItems({ regions, centres, workers }) {
  return regions.length + centres.length + workers.length;
}
