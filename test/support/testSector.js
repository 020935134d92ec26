import { randomInt, randomUUID } from "node:crypto";
import seedAccounts from "../../dev/accounts.json";
import { FACILITIES } from "../../domain/enums";

const CENTRE_NAMES = ["Rampur 1", "Devipur", "Kishanpur", "Sonari", "Bhagwanpur"];

function createAccount(key, region, centres) {
  const { name, role, password } = seedAccounts[key];
  const id = randomUUID();
  return {
    id,
    name,
    role,
    password,
    phone: String(randomInt(6_000_000_000, 9_000_000_000)),
    email: `${id}@example.org`,
    regionId: region.id,
    centreIds: centres.map((centre) => centre.id),
    active: true,
  };
}

/**
 * Creates a district with one sector of empty centres, and accounts with unique logins, so that tests can share a server.
 *
 * `worker` and `coworker` are assigned to the first centre, `otherWorker` to the second (to none if `centreCount` is 1),
 * `supervisor` to all, and `admin` to the district.
 */
export async function createTestSector(server, { centreCount = 2 } = {}) {
  const commonFields = { updatedAt: new Date(Date.now() - 86_400_000).toISOString(), deleted: false };
  const district = { ...commonFields, id: randomUUID(), name: "Barabanki", parentId: null };
  const sector = { ...commonFields, id: randomUUID(), name: "Dewa", parentId: district.id };
  const centres = Array.from({ length: centreCount }, (_, index) => ({
    ...commonFields,
    id: randomUUID(),
    code: `091760101${String(index + 1).padStart(2, "0")}`,
    name: CENTRE_NAMES[index] ?? `Centre ${index + 1}`,
    regionId: sector.id,
    village: "Dewa",
    district: district.name,
    state: "Uttar Pradesh",
    facilities: Object.fromEntries(FACILITIES.map((facility) => [facility, false])),
    rooms: 2,
    buildingCondition: "good",
  }));
  const accounts = {
    worker: createAccount("worker", sector, centres.slice(0, 1)),
    coworker: createAccount("coworker", sector, centres.slice(0, 1)),
    otherWorker: createAccount("otherWorker", sector, centres.slice(1, 2)),
    supervisor: createAccount("supervisor", sector, centres),
    admin: createAccount("admin", district, []),
  };

  const users = Object.values(accounts).map((account) => ({ ...commonFields, ...account }));
  await server.loadRecords({ regions: [district, sector], users, centres });
  return { district, sector, centres, accounts };
}
