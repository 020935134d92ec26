import { execFile } from "node:child_process";
import { promisify } from "node:util";

import pg from "pg";

import { failWithNetworkError } from "../support/fakeAdapter";
import { setUpSyncScenario } from "../support/syncScenario";

const scenario = setUpSyncScenario();

describe("2,500 rows with one change time", () => {
  let device, entries;
  beforeEach(async () => {
    const child = await scenario.loadChild();
    device = await scenario.signInDevice("worker");
    entries = Array.from({ length: 2500 }, () => scenario.buildEntry(child));
    await scenario.server.loadRecords({ entries });
  });

  test("arrive once each across pages", async () => {
    const idsByPage = [];
    let isFirstPullComplete = false;

    await device.sync(async (config, send) => {
      const response = await send(config);
      const { changes, nextCursor } = JSON.parse(response.data);
      if (!isFirstPullComplete) idsByPage.push(changes.entries.map(({ id }) => id));
      isFirstPullComplete ||= nextCursor === null;
      return response;
    });

    expect(idsByPage).toHaveLength(2);
    expect(idsByPage.flat().sort()).toEqual(entries.map(({ id }) => id).sort());
    expect(await device.listRecords("entries")).toHaveLength(2500);
  });

  test("resume at the second page after a restart", async () => {
    await device.sync((config, send) => (config.params.cursor ? failWithNetworkError(config) : send(config)));
    await device.restart();
    const cursors = [];

    await device.sync((config, send) => {
      cursors.push(config.params.cursor);
      return send(config);
    });

    expect(cursors[0]).toEqual(expect.any(String));
    expect(await device.listRecords("entries")).toHaveLength(2500);
  });
});

test("a transaction that commits late is still pulled", async () => {
  const child = await scenario.loadChild({ name: "Before" });
  const device = await scenario.signInDevice("worker");
  const connection = new pg.Client({ connectionString: scenario.server.databaseUrl });
  await connection.connect();
  try {
    await connection.query("BEGIN");
    await connection.query(
      "UPDATE beneficiaries_beneficiary SET name = 'After', changed_at = statement_timestamp() WHERE id = $1",
      [child.id],
    );
    await device.sync();
    await connection.query("COMMIT");
  } finally {
    await connection.end();
  }

  await device.sync();

  expect(await device.getRecord("beneficiaries", child.id)).toMatchObject({ name: "After" });
});

test("a newly assigned centre arrives with its history and a removed one leaves the phone", async () => {
  const [oldCentre, newCentre] = scenario.centres;
  const oldChild = await scenario.loadChild({ centreId: oldCentre.id });
  const newChild = await scenario.loadChild({ centreId: newCentre.id });
  await scenario.server.loadRecords({ entries: [scenario.buildEntry(oldChild), scenario.buildEntry(newChild)] });
  const device = await scenario.signInDevice("worker");

  await scenario.reassignWorker("worker", newCentre);
  await device.sync();

  expect(await device.listRecords("centres")).toMatchObject([{ id: newCentre.id }]);
  expect(await device.listRecords("beneficiaries")).toMatchObject([{ id: newChild.id }]);
  expect(await device.listRecords("entries")).toMatchObject([{ beneficiaryId: newChild.id }]);
  expect(device.sessionManager.getState().profile.centreIds).toEqual([newCentre.id]);
});

test("a supervisor's deletion reaches the worker", async () => {
  const child = await scenario.loadChild();
  const workerDevice = await scenario.signInDevice("worker");
  const supervisorDevice = await scenario.signInDevice("supervisor");

  await supervisorDevice.updateRecord("beneficiaries", child.id, { deleted: true });
  await supervisorDevice.sync();
  await workerDevice.sync();

  expect(await workerDevice.listRecords("beneficiaries")).toEqual([]);
});

test("an administrator gets the directory, and a centre's records when she opens it", async () => {
  const child = await scenario.loadChild();
  await scenario.loadChild({ centreId: scenario.centres[1].id });
  const device = await scenario.signInDevice("admin");
  expect(await device.listRecords("centres")).toHaveLength(2);

  await device.whileOnline(() => device.syncEngine.downloadCentre(child.centreId));

  expect(await device.listRecords("beneficiaries")).toMatchObject([{ id: child.id }]);
});

test.each(["Pacific/Kiritimati", "Asia/Kolkata", "Pacific/Pago_Pago"])(
  "a birth date is the same day in %s",
  async (timeZone) => {
    const child = await scenario.loadChild({ dob: "2024-02-29", registrationDate: "2024-03-01" });
    const input = JSON.stringify({ url: scenario.server.url, account: scenario.accounts.worker, childId: child.id });
    const args = ["--import", "tsx", require.resolve("../support/printPulledBirthDate"), input];

    const { stdout } = await promisify(execFile)(process.execPath, args, { env: { ...process.env, TZ: timeZone } });

    const sql = "SELECT name, dob::text FROM beneficiaries_beneficiary WHERE id = $1";
    expect(await scenario.server.queryDatabase(sql, [child.id])).toEqual([{ name: "Edited", dob: "2024-02-29" }]);
    expect(stdout.trim()).toBe("2024-02-29");
  },
);
