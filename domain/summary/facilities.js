import { FACILITIES } from "../enums";

/** Returns `[{ facility, centreCount }]`: how many of `centres` have each facility today. */
export function countCentresByFacility(centres) {
  return FACILITIES.map((facility) => ({
    facility,
    centreCount: centres.filter(({ facilities }) => facilities[facility]).length,
  }));
}
