import times from "lodash/times";

import { saveRecords } from "../../database/recordRepository";
import { failWithNetworkError } from "../support/fakeAdapter";
import { withConnection } from "../support/postgres";
import { setUpSyncScenario } from "../support/syncScenario";
import { waitUntil } from "../support/waitUntil";

const scenario = setUpSyncScenario();

const CHILD_COUNT = 20;
const TEST_TIMEOUT_MS = 180_000;

async function createDeviceWithPendingChildren() {
  const device = await scenario.signInDevice("worker");
  const changes = times(CHILD_COUNT, () => ({ collection: "beneficiaries", record: scenario.buildChild() }));
  await saveRecords(device.database, changes);
  return device;
}

/** Runs `action` while the change log is locked. A push then blocks after writing its records, before its commit. */
function withChangeLogLocked(action) {
  const databaseName = new URL(scenario.server.databaseUrl).pathname.slice(1);
  return withConnection(databaseName, async (client) => {
    await client.query("BEGIN; LOCK TABLE core_changelogentry IN EXCLUSIVE MODE");
    return action();
  });
}

async function isPushBlocked() {
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'";
  return (await scenario.server.queryDatabase(sql)).length > 0;
}

async function expectEachChildStoredOnce(device) {
  const [{ creationCount }] = await scenario.server.queryDatabase(
    `SELECT count(*)::int AS "creationCount" FROM core_changelogentry WHERE user_id = $1 AND outcome = 'created'`,
    [scenario.accounts.worker.id],
  );
  expect(creationCount).toBe(CHILD_COUNT);
  expect(await scenario.listStoredChildren()).toHaveLength(CHILD_COUNT);
  expect(await device.listRecords("beneficiaries")).toHaveLength(CHILD_COUNT);
  expect(await device.listConflicts()).toEqual([]);
}

test(
  "a push whose server is killed before the commit stores nothing, and the next sync stores each record once",
  async () => {
    const device = await createDeviceWithPendingChildren();

    const stateAfterCrash = await withChangeLogLocked(async () => {
      const interruptedSync = device.sync();
      await waitUntil(isPushBlocked);
      const [state] = await Promise.all([interruptedSync, scenario.server.restart()]);
      return state;
    });

    expect(stateAfterCrash).toMatchObject({ pendingCount: CHILD_COUNT, refusedCount: 0 });
    expect(await scenario.listStoredChildren()).toEqual([]);
    expect(await device.sync()).toMatchObject({ pendingCount: 0, refusedCount: 0, failure: null });
    await expectEachChildStoredOnce(device);
  },
  TEST_TIMEOUT_MS,
);

test(
  "a push whose server is killed after the commit, with its response lost, is not applied a second time",
  async () => {
    const device = await createDeviceWithPendingChildren();

    const stateAfterCrash = await device.sync(async (config, send) => {
      await send(config);
      await scenario.server.restart();
      failWithNetworkError(config);
    });

    expect(stateAfterCrash).toMatchObject({ pendingCount: CHILD_COUNT, refusedCount: 0 });
    expect(await scenario.listStoredChildren()).toHaveLength(CHILD_COUNT);
    expect(await device.sync()).toMatchObject({ pendingCount: 0, refusedCount: 0, failure: null });
    await expectEachChildStoredOnce(device);
  },
  TEST_TIMEOUT_MS,
);
