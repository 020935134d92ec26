import { randomUUID } from "node:crypto";

import { addDays, getToday } from "../../domain/calendar";
import { applyGrowthResults } from "../../domain/growth";
import { createSignedInDevice } from "./device";
import { startDjangoServer } from "./djangoServer";
import { buildChild, buildGrowthEntry } from "./factories";
import { createTestSector } from "./testSector";

/**
 * Registers hooks that start one Django server for the test file and create a new sector for each test.
 * The returned object has `server`, `centres` and `accounts` while a test runs.
 */
export function setUpSyncScenario() {
  const devices = [];
  const scenario = {
    /** `accountKey` is a key of `accounts`. The device is closed after the test. */
    async signInDevice(accountKey) {
      const device = await createSignedInDevice(scenario.server, scenario.accounts[accountKey]);
      devices.push(device);
      return device;
    },

    /** A two-year-old of the first centre, valid on the real date. */
    buildChild(overrides) {
      const today = getToday();
      const fields = { centreId: scenario.centres[0].id, dob: addDays(today, -730), registrationDate: today };
      return buildChild({ id: randomUUID(), ...fields, ...overrides });
    },

    buildEntry(child, overrides) {
      const fields = { beneficiaryId: child.id, centreId: child.centreId, date: getToday() };
      return applyGrowthResults(buildGrowthEntry({ id: randomUUID(), ...fields, ...overrides }), child);
    },

    /** Stores a child on the server, last edited a day ago. */
    async loadChild(overrides) {
      const child = scenario.buildChild({ updatedAt: new Date(Date.now() - 86_400_000).toISOString(), ...overrides });
      await scenario.server.loadRecords({ beneficiaries: [child] });
      return child;
    },

    /** Returns the first centre's rows in PostgreSQL. */
    listStoredChildren() {
      const sql = "SELECT id, name, phone FROM beneficiaries_beneficiary WHERE centre_id = $1 ORDER BY name";
      return scenario.server.queryDatabase(sql, [scenario.centres[0].id]);
    },

    /** Moves a worker from her only centre to `centre`. */
    reassignWorker(accountKey, centre) {
      const sql = "UPDATE centres_assignment SET centre_id = $1 WHERE user_id = $2";
      return scenario.server.queryDatabase(sql, [centre.id, scenario.accounts[accountKey].id]);
    },
  };

  beforeAll(async () => {
    scenario.server = await startDjangoServer({ isSeeded: false });
  }, 180_000);
  beforeEach(async () => {
    Object.assign(scenario, await createTestSector(scenario.server));
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => scenario.server?.stop());
  return scenario;
}
