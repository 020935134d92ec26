import { saveEntry } from "../../database/entryRepository";
import { addDays } from "../../domain/calendar";
import { signInToApi } from "../support/apiSession";
import { failWithNetworkError } from "../support/fakeAdapter";
import { setUpSyncScenario } from "../support/syncScenario";

// WHO's median weights: 11.5 kg for a girl of 24 months, 12.2 kg for a boy of 24 months, 8.9 kg for a girl of 12 months.
const scenario = setUpSyncScenario();
const isRepair = (config) => config.url === "/sync/z-scores";

let child, entry, workerDevice, coworkerDevice;

beforeEach(async () => {
  child = await scenario.loadChild();
  entry = scenario.buildEntry(child, { data: { weightKg: 8.9, muacCm: 11 } });
  await scenario.server.loadRecords({ entries: [entry] });
  workerDevice = await scenario.signInDevice("worker");
  coworkerDevice = await scenario.signInDevice("coworker");
});

async function getServerEntry() {
  return (await signInToApi(scenario.server, scenario.accounts.supervisor)).pullRecord("entries", entry.id);
}

const correctDob = () => workerDevice.updateRecord("beneficiaries", child.id, { dob: addDays(entry.date, -365) });

test("a corrected date of birth repairs the server's z-score within one sync", async () => {
  await correctDob();

  await workerDevice.sync();

  expect((await getServerEntry()).data.zScores.weightForAge).toBeCloseTo(0, 1);
});

test("a corrected sex repairs the server's z-score", async () => {
  await saveEntry(workerDevice.database, { ...entry, data: { weightKg: 12.15 } }, { originalRecord: entry });
  await workerDevice.sync();
  await workerDevice.updateRecord("beneficiaries", child.id, { sex: "male" });

  await workerDevice.sync();

  expect((await getServerEntry()).data.zScores.weightForAge).toBeCloseTo(0, 1);
});

test("a date of birth corrected to under 6 months clears the server's nutrition status", async () => {
  await workerDevice.updateRecord("beneficiaries", child.id, { dob: addDays(entry.date, -120) });

  await workerDevice.sync();

  expect((await getServerEntry()).nutritionStatus).toBeNull();
});

describe("an offline correction made before another phone's repair", () => {
  beforeEach(async () => {
    await saveEntry(coworkerDevice.database, { ...entry, data: { weightKg: 8.95 } }, { originalRecord: entry });
    await correctDob();
    await workerDevice.sync();
    await coworkerDevice.sync();
  });

  test("is kept without a conflict", async () => {
    expect((await getServerEntry()).data.weightKg).toBe(8.95);
    expect(await coworkerDevice.listConflicts()).toEqual([]);
  });

  test("gets the z-score of the corrected date of birth", async () => {
    expect((await getServerEntry()).data.zScores.weightForAge).toBe(0);
  });
});

test("a repair that arrives after another phone's correction is ignored", async () => {
  await saveEntry(coworkerDevice.database, { ...entry, data: { weightKg: 7.04 } }, { originalRecord: entry });
  await correctDob();

  await workerDevice.sync(async (config, send) => {
    if (isRepair(config)) await coworkerDevice.sync();
    return send(config);
  });

  // WHO's −2 SD weight of a girl of 12 months is 7.0 kg.
  expect((await getServerEntry()).data.zScores.weightForAge).toBeCloseTo(-2, 1);
});

test("two phones that both repair raise no conflict and leave nothing pending", async () => {
  await correctDob();
  await workerDevice.sync(async (config, send) => {
    if (isRepair(config)) await coworkerDevice.sync();
    return send(config);
  });

  const states = [await workerDevice.sync(), await coworkerDevice.sync()];

  expect(states.map(({ pendingCount }) => pendingCount)).toEqual([0, 0]);
  expect([...(await workerDevice.listConflicts()), ...(await coworkerDevice.listConflicts())]).toEqual([]);
});

test("a repair that fails is repeated by the next sync", async () => {
  await correctDob();
  await workerDevice.sync((config, send) => (isRepair(config) ? failWithNetworkError(config) : send(config)));

  await workerDevice.sync();

  expect((await getServerEntry()).data.zScores.weightForAge).toBeCloseTo(0, 1);
});

test("a sync after the repair sends none", async () => {
  await correctDob();
  await workerDevice.sync();
  const urls = [];

  await workerDevice.sync((config, send) => {
    urls.push(config.url);
    return send(config);
  });

  expect(urls).toEqual(["/sync/pull"]);
});
