import chunk from "lodash/chunk";
import times from "lodash/times";
import { getToday } from "../../domain/calendar";
import { VILLAGE_NAMES } from "./names";
import { createRandom } from "./random";
import { generateState } from "./state";

const CENTRES_PER_SECTOR = 25;
const SECTORS_PER_PROJECT = 8;

/** About 4,000, 100,000 and at least 1,000,000 records. */
export const BENCHMARK_SIZES = {
  centre: { centreCount: 1, beneficiaryCount: 80, monthCount: 22 },
  sector: { centreCount: 25, beneficiaryCount: 80, monthCount: 22 },
  district: { centreCount: 2000, beneficiaryCount: 30, monthCount: 4 },
};

function planCentre(index, { beneficiaryCount, monthCount }) {
  const random = createRandom(`benchmark/${index}`);
  return {
    code: `09157${String(index + 1).padStart(6, "0")}`,
    name: `${VILLAGE_NAMES[index % VILLAGE_NAMES.length]} ${Math.floor(index / VILLAGE_NAMES.length) + 1}`,
    logins: index === 0 ? ["worker", "coworker"] : undefined,
    history: {
      beneficiaryCount,
      monthCount,
      severeChildCount: random.getInteger(0, 2),
      quality: random.getNumber(0.75, 1),
      isInspectedThisMonth: random.isTrue(0.5),
    },
  };
}

/**
 * Yields the record sets of one district of `centreCount` centres, without holding more than one centre's records.
 * `worker` and `coworker` have the first centre, `supervisor` the first sector and `admin` the district.
 */
export function generateBenchmarkData({ centreCount, today = getToday(), ...centreSize }) {
  const centres = times(centreCount, (index) => planCentre(index, centreSize));
  const sectors = chunk(centres, CENTRES_PER_SECTOR).map((sectorCentres, index) => ({
    name: `Sector ${index + 1}`,
    supervisorLogin: index === 0 ? "supervisor" : undefined,
    centres: sectorCentres,
  }));
  const projects = chunk(sectors, SECTORS_PER_PROJECT).map((projectSectors, index) => ({
    name: `Project ${index + 1}`,
    sectors: projectSectors,
  }));
  return generateState({ today, districts: [{ name: "Sitapur", adminLogin: "admin", projects }] });
}
