import { saveRecords } from "../../database/recordRepository";
import { discardRefusedRecord, listUnsyncedRecords, retryRefusedRecord } from "../../database/unsyncedRecordRepository";
import { listDifferingFields, restoreLosingFields } from "../../sync/conflicts";
import { failWithNetworkError } from "../support/fakeAdapter";
import { setUpSyncScenario } from "../support/syncScenario";

const scenario = setUpSyncScenario();

const HOUR_MS = 3_600_000;

const isPush = (config) => config.url === "/sync/push";

async function loseEveryResponse(config, send) {
  await send(config);
  failWithNetworkError(config);
}

describe("one phone", () => {
  let device;
  beforeEach(async () => {
    device = await scenario.signInDevice("worker");
  });

  const saveChild = (fields) => device.saveRecord("beneficiaries", scenario.buildChild(fields));
  const renameChild = ({ id }, name) => device.updateRecord("beneficiaries", id, { name });

  test("a child saved offline reaches PostgreSQL after a restart and reconnection", async () => {
    const child = await saveChild({ name: "आशा कुमारी" });
    await device.restart();
    expect(device.syncEngine.getState().pendingCount).toBe(1);

    expect(await device.sync()).toMatchObject({ pendingCount: 0, refusedCount: 0, failure: null });

    expect(await scenario.listStoredChildren()).toMatchObject([{ id: child.id, name: "आशा कुमारी" }]);
  });

  test("three taps on Save write one record", async () => {
    const child = scenario.buildChild();

    await Promise.all([1, 2, 3].map(() => device.saveRecord("beneficiaries", child)));
    await device.sync();

    expect(await scenario.listStoredChildren()).toHaveLength(1);
  });

  test("an edit during a push stays pending", async () => {
    const child = await saveChild({ name: "First" });
    let isFirstRequest = true;

    const state = await device.sync(async (config, send) => {
      if (!isFirstRequest) failWithNetworkError(config);
      isFirstRequest = false;
      await renameChild(child, "Second");
      return send(config);
    });

    expect(state.pendingCount).toBe(1);
    expect(await scenario.listStoredChildren()).toMatchObject([{ name: "First" }]);
    expect(await device.sync()).toMatchObject({ pendingCount: 0, conflictCount: 0 });
    expect(await scenario.listStoredChildren()).toMatchObject([{ name: "Second" }]);
  });

  test("a lost push response creates no duplicate, no conflict and no overwrite", async () => {
    const child = await saveChild({ name: "First" });
    expect(await device.sync(loseEveryResponse)).toMatchObject({ pendingCount: 1 });
    const coworkerDevice = await scenario.signInDevice("coworker");
    await coworkerDevice.updateRecord("beneficiaries", child.id, { name: "Second" });
    await coworkerDevice.sync();

    expect(await device.sync()).toMatchObject({ pendingCount: 0, conflictCount: 0 });

    expect(await scenario.listStoredChildren()).toMatchObject([{ name: "Second" }]);
    expect(await device.getRecord("beneficiaries", child.id)).toMatchObject({ name: "Second" });
  });

  test("a delayed copy of an older request creates no duplicate, no conflict and no overwrite", async () => {
    const child = await saveChild({ name: "First" });
    let deliverDelayedRequest;
    await device.sync((config, send) => {
      if (isPush(config)) deliverDelayedRequest = () => send(config);
      failWithNetworkError(config);
    });
    await renameChild(child, "Second");
    await device.sync();

    await deliverDelayedRequest();

    expect(await device.sync()).toMatchObject({ conflictCount: 0 });
    expect(await scenario.listStoredChildren()).toMatchObject([{ name: "Second" }]);
  });

  test("a refused change that is retried after reassignment is stored", async () => {
    const child = await saveChild();
    await scenario.reassignWorker("worker", scenario.centres[1]);
    expect(await device.sync()).toMatchObject({ refusedCount: 1 });
    await scenario.reassignWorker("worker", scenario.centres[0]);

    await retryRefusedRecord(device.database, "beneficiaries", child.id);

    expect(await device.sync()).toMatchObject({ refusedCount: 0, pendingCount: 0 });
    expect(await scenario.listStoredChildren()).toMatchObject([{ id: child.id }]);
  });

  test("a child with 600 entries, edited after them, arrives whole", async () => {
    const child = await saveChild({ name: "First" });
    const entries = Array.from({ length: 600 }, () => ({ collection: "entries", record: scenario.buildEntry(child) }));
    await saveRecords(device.database, entries);
    await renameChild(child, "Second");

    expect(await device.sync()).toMatchObject({ pendingCount: 0, refusedCount: 0 });

    const coworkerDevice = await scenario.signInDevice("coworker");
    expect(await coworkerDevice.getRecord("beneficiaries", child.id)).toMatchObject({ name: "Second" });
    expect(await coworkerDevice.listRecords("entries", { beneficiaryId: child.id })).toHaveLength(600);
  });

  test("a malformed change is refused and the rest of its batch is stored", async () => {
    const malformedChild = await saveChild({ dob: { day: 31 } });
    const validChild = await saveChild();

    await device.sync();

    expect(await scenario.listStoredChildren()).toMatchObject([{ id: validChild.id }]);
    expect(await listUnsyncedRecords(device.database)).toMatchObject([
      { id: malformedChild.id, error: { status: 400, code: "invalid", fieldErrors: { dob: ["invalid"] } } },
    ]);
  });

  test("correcting a refused child also sends its entries", async () => {
    const child = await saveChild({ name: "A" });
    await device.saveRecord("entries", scenario.buildEntry(child));
    expect(await device.sync()).toMatchObject({ refusedCount: 2 });

    await renameChild(child, "Asha");

    expect(await device.sync()).toMatchObject({ refusedCount: 0, pendingCount: 0 });
  });

  test("discarding a worker's refused deletion restores the record", async () => {
    const child = await scenario.loadChild();
    await device.sync();
    await device.updateRecord("beneficiaries", child.id, { deleted: true });
    expect(await device.sync()).toMatchObject({ refusedCount: 1 });

    await discardRefusedRecord(device.database, "beneficiaries", child.id);

    expect(await device.listRecords("beneficiaries")).toMatchObject([{ id: child.id }]);
  });
});

describe("two phones", () => {
  let child, firstDevice, secondDevice;
  beforeEach(async () => {
    child = await scenario.loadChild({ phone: "9000000000" });
    firstDevice = await scenario.signInDevice("worker");
    secondDevice = await scenario.signInDevice("coworker");
  });

  const editPhone = (device, phone, options) => device.updateRecord("beneficiaries", child.id, { phone }, options);

  // The clock is restored before the sync, so the server does not correct the edit's time as a skew.
  async function editPhoneEarlier(device, phone) {
    device.clockOffsetMs -= HOUR_MS;
    await editPhone(device, phone);
    device.clockOffsetMs += HOUR_MS;
  }

  async function syncInOrder(...devices) {
    for (const device of devices) await device.sync();
  }

  async function expectConflictOnBothPhones({ winningPhone, losingPhone }) {
    for (const device of [firstDevice, secondDevice]) {
      expect(await device.getRecord("beneficiaries", child.id)).toMatchObject({ phone: winningPhone });
      expect(await device.listConflicts()).toMatchObject([
        { winningVersion: { phone: winningPhone }, losingVersion: { phone: losingPhone } },
      ]);
    }
  }

  test.each([
    ["earlier", () => [firstDevice, secondDevice, firstDevice]],
    ["later", () => [secondDevice, firstDevice, secondDevice]],
  ])("the later edit wins and both see the conflict when the %s edit syncs first", async (_, listDevices) => {
    await editPhoneEarlier(firstDevice, "9000000001");
    await editPhone(secondDevice, "9000000002");

    await syncInOrder(...listDevices());

    await expectConflictOnBothPhones({ winningPhone: "9000000002", losingPhone: "9000000001" });
  });

  test("restoring the losing field reaches the other phone without a new conflict", async () => {
    await editPhoneEarlier(firstDevice, "9000000001");
    await editPhone(secondDevice, "9000000002");
    await syncInOrder(secondDevice, firstDevice);
    const [conflict] = await firstDevice.listConflicts();
    expect(listDifferingFields(conflict)).toMatchObject([{ field: "phone" }]);

    await restoreLosingFields(firstDevice.database, conflict, ["phone"]);
    await syncInOrder(firstDevice, secondDevice);

    expect(await secondDevice.getRecord("beneficiaries", child.id)).toMatchObject({ phone: "9000000001" });
    expect(await firstDevice.listConflicts()).toEqual([]);
  });

  test("a field that a pull changed under an open form becomes a conflict", async () => {
    const originalRecord = await secondDevice.getRecord("beneficiaries", child.id);
    await editPhoneEarlier(firstDevice, "9000000001");
    await syncInOrder(firstDevice, secondDevice);

    await editPhone(secondDevice, "9000000002", { originalRecord });
    await syncInOrder(secondDevice, firstDevice);

    await expectConflictOnBothPhones({ winningPhone: "9000000002", losingPhone: "9000000001" });
  });

  describe.each(["1970", "2035"])("with one clock set to %s", (year) => {
    beforeEach(() => {
      firstDevice.clockOffsetMs = Date.parse(`${year}-01-02T00:00:00Z`) - Date.now();
    });

    test("its later edit wins", async () => {
      await editPhoneEarlier(secondDevice, "9000000002");
      await editPhone(firstDevice, "9000000001");

      await syncInOrder(secondDevice, firstDevice, secondDevice);

      await expectConflictOnBothPhones({ winningPhone: "9000000001", losingPhone: "9000000002" });
    });

    test("its earlier edit loses and is kept as a conflict", async () => {
      await editPhoneEarlier(firstDevice, "9000000001");
      await editPhone(secondDevice, "9000000002");

      await syncInOrder(firstDevice, secondDevice, firstDevice);

      await expectConflictOnBothPhones({ winningPhone: "9000000002", losingPhone: "9000000001" });
    });

    test("it warns about the clock", async () => {
      expect(await firstDevice.sync()).toMatchObject({ isClockWrong: true });
    });
  });
});
