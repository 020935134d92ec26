import round from "lodash/round";
import { addDays, addMonths, toNoonTimestamp } from "../../domain/calendar";
import { FACILITIES } from "../../domain/enums";
import { createRecord } from "../../domain/recordDefaults";
import accounts from "../accounts.json";
import { generateFamilyNames } from "./names";
import { createNamedId, createRandom } from "./random";

export const STATE_NAME = "Uttar Pradesh";

const FACILITY_PROBABILITIES = {
  water: 0.85,
  toilet: 0.7,
  electricity: 0.6,
  kitchen: 0.7,
  playArea: 0.5,
  solar: 0.2,
  smartTv: 0.15,
};

function getCreationTime(today) {
  return toNoonTimestamp(addMonths(today, -2));
}

export function createRegion({ today, name, parent }) {
  const parentId = parent?.id ?? null;
  return createRecord("regions", {
    id: createNamedId(`regions/${parentId}/${name}`),
    name,
    parentId,
    updatedAt: getCreationTime(today),
  });
}

/** Returns a centre with random infrastructure; `fields` override it. `availableFacilities` lists the facilities it has. */
export function generateCentre({
  today,
  code,
  name,
  sector,
  district,
  availableFacilities,
  daysSinceSync = 1,
  ...fields
}) {
  const random = createRandom(code);
  const hasFacility = (facility) =>
    availableFacilities?.includes(facility) ?? random.isTrue(FACILITY_PROBABILITIES[facility]);
  return createRecord("centres", {
    id: createNamedId(`centres/${code}`),
    code,
    name,
    regionId: sector.id,
    village: name.replace(/ \d+$/, ""),
    district: district.name,
    state: STATE_NAME,
    lat: round(random.getNumber(27.45, 27.6), 5),
    lng: round(random.getNumber(80.65, 80.85), 5),
    facilities: Object.fromEntries(FACILITIES.map((facility) => [facility, hasFacility(facility)])),
    rooms: random.getInteger(1, 3),
    buildingCondition: random.pickOne(["good", "good", "fair", "fair", "poor"]),
    lastSyncAt: daysSinceSync === null ? null : toNoonTimestamp(addDays(today, -daysSinceSync)),
    updatedAt: getCreationTime(today),
    ...fields,
  });
}

function createUser({ today, key, region, centres = [], ...account }) {
  return {
    id: createNamedId(`users/${key}`),
    ...account,
    regionId: region.id,
    centreIds: centres.map((centre) => centre.id),
    active: true,
    lastSyncAt: centres[0]?.lastSyncAt ?? null,
    isInvited: false,
    invitationExpiresAt: null,
    updatedAt: getCreationTime(today),
    deleted: false,
  };
}

/** Returns the user of `accounts.json[key]`, with her `password`. */
export function createLoginUser({ today, key, region, centres }) {
  return createUser({ today, key, region, centres, ...accounts[key] });
}

/** Returns a user without a password, who appears as staff and author but cannot sign in. `index` must be unique. */
export function generateStaffUser({ today, index, role, region, centres }) {
  const key = `staff${index}`;
  const name = generateFamilyNames(createRandom(key)).mother;
  const phone = `91${String(index).padStart(8, "0")}`;
  return createUser({ today, key, region, centres, name, role, phone, email: null, password: null });
}
