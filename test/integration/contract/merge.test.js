import {
  CONTRACT_SERVERS,
  buildChange,
  buildGrowthEntry,
  getTimeMinutesAgo,
  listIds,
  setUpContractFixture,
} from "./contractFixture";

const FIRST_PHONE = "9811111111";
const SECOND_PHONE = "9822222222";
const MINUTES_PER_YEAR = 525_600;

describe.each(CONTRACT_SERVERS)("merging on %s", (_, startServer) => {
  const fixture = setUpContractFixture(startServer);
  let child;
  let worker;
  let coworker;

  beforeEach(async () => {
    [child, worker, coworker] = await Promise.all([
      fixture.createStoredChild(),
      fixture.signIn("worker"),
      fixture.signIn("coworker"),
    ]);
  });

  const buildPhoneChange = (phone, minutesAgo, changeFields) =>
    buildChange("beneficiaries", { ...child, phone }, { updatedAt: getTimeMinutesAgo(minutesAgo), ...changeFields });
  const pullChild = (params) => worker.pullRecord("beneficiaries", child.id, params);

  describe("sequential edits", () => {
    test("applies an edit of the stored version whose time is earlier, 1 ms after that version", async () => {
      const { conflicts } = await worker.pushChanges([buildPhoneChange(FIRST_PHONE, 120)]);

      const storedChild = await pullChild();
      expect(conflicts).toEqual([]);
      expect(storedChild.phone).toBe(FIRST_PHONE);
      expect(Date.parse(storedChild.updatedAt) - Date.parse(child.updatedAt)).toBe(1);
    });

    test("applies a second edit from the same device that did not pull in between", async () => {
      await worker.pushChanges([buildPhoneChange(FIRST_PHONE, 10)]);

      const { conflicts } = await worker.pushChanges([buildPhoneChange(SECOND_PHONE, 5)]);

      expect(conflicts).toEqual([]);
      expect((await pullChild()).phone).toBe(SECOND_PHONE);
    });
  });

  describe("concurrent edits", () => {
    test.each([
      ["earlier", (pushes) => pushes],
      ["later", (pushes) => pushes.reverse()],
    ])("keeps the later edit and a conflict for both authors when the %s edit arrives first", async (_, order) => {
      const pushes = [
        () => worker.pushChanges([buildPhoneChange(FIRST_PHONE, 10)]),
        () => coworker.pushChanges([buildPhoneChange(SECOND_PHONE, 5)]),
      ];
      const [pushFirst, pushSecond] = order(pushes);

      await pushFirst();
      const result = await pushSecond();

      const expectedConflicts = [
        {
          collection: "beneficiaries",
          recordId: child.id,
          winningVersion: { id: child.id, name: child.name, phone: SECOND_PHONE },
          losingVersion: { id: child.id, name: child.name, phone: FIRST_PHONE },
          winningUserId: fixture.accounts.coworker.id,
          losingUserId: fixture.accounts.worker.id,
        },
      ];
      expect(result).toMatchObject({ accepted: [child.id], conflicts: expectedConflicts });
      expect((await pullChild()).phone).toBe(SECOND_PHONE);
      expect((await worker.pullAll()).changes.conflicts).toMatchObject(expectedConflicts);
      expect((await coworker.pullAll()).changes.conflicts).toMatchObject(expectedConflicts);
    });

    test("keeps the stored version on a tie", async () => {
      const updatedAt = getTimeMinutesAgo(5);
      await worker.pushChanges([buildPhoneChange(FIRST_PHONE, 0, { updatedAt })]);

      await coworker.pushChanges([buildPhoneChange(SECOND_PHONE, 0, { updatedAt })]);

      expect((await pullChild()).phone).toBe(FIRST_PHONE);
    });

    test("stores no conflict for two equal edits", async () => {
      await worker.pushChanges([buildPhoneChange(FIRST_PHONE, 10)]);

      const { conflicts } = await coworker.pushChanges([buildPhoneChange(FIRST_PHONE, 5)]);

      expect(conflicts).toEqual([]);
    });

    test("does not send a conflict to a user who wrote neither version", async () => {
      await worker.pushChanges([buildPhoneChange(FIRST_PHONE, 10)]);
      await coworker.pushChanges([buildPhoneChange(SECOND_PHONE, 5)]);

      const { changes } = await (await fixture.signIn("supervisor")).pullAll();

      expect(listIds(changes.conflicts)).toEqual([]);
    });

    test("sends the winning version again after a losing edit", async () => {
      await coworker.pushChanges([buildPhoneChange(SECOND_PHONE, 5)]);
      const { pulledAt } = await worker.pullAll();

      await worker.pushChanges([buildPhoneChange(FIRST_PHONE, 10)]);

      expect(await pullChild({ since: pulledAt })).toMatchObject({ phone: SECOND_PHONE });
    });
  });

  describe("sequence numbers", () => {
    test("accepts a delayed copy of an older change without applying it", async () => {
      const olderChange = buildPhoneChange(FIRST_PHONE, 10, { sequenceNumber: 1 });
      await worker.pushChanges([buildPhoneChange(SECOND_PHONE, 5, { sequenceNumber: 2 })]);

      const result = await worker.pushChanges([olderChange]);

      expect(result).toEqual({ accepted: [child.id], conflicts: [], errors: [] });
      expect((await pullChild()).phone).toBe(SECOND_PHONE);
    });

    test("treats a repeat as no conflict after another device's edit, and sends that edit again", async () => {
      const change = buildPhoneChange(FIRST_PHONE, 10, { sequenceNumber: 1 });
      await worker.pushChanges([change]);
      await coworker.pushRecords({ beneficiaries: [{ ...(await pullChild()), phone: SECOND_PHONE }] });
      const { pulledAt } = await worker.pullAll();

      const { conflicts } = await worker.pushChanges([change]);

      expect(conflicts).toEqual([]);
      expect(await pullChild({ since: pulledAt })).toMatchObject({ phone: SECOND_PHONE });
    });

    test("evaluates a refused change again", async () => {
      const newChild = fixture.buildChild();
      const entryChange = buildChange("entries", buildGrowthEntry(newChild), { sequenceNumber: 2 });
      await worker.pushChanges([entryChange]);
      await worker.pushRecords({ beneficiaries: [newChild] });

      await worker.pushChanges([entryChange]);

      expect(await worker.pullRecord("entries", entryChange.id)).toMatchObject({ beneficiaryId: newChild.id });
    });
  });

  describe("device clocks", () => {
    const pushWithClockError = (device, phone, minutesAgo, clockErrorMinutes) =>
      device.pushChanges([buildPhoneChange(phone, minutesAgo - clockErrorMinutes)], {
        sentAt: getTimeMinutesAgo(-clockErrorMinutes),
      });

    test("lets the later edit win although its device's clock is years behind", async () => {
      await coworker.pushChanges([buildPhoneChange(FIRST_PHONE, 10)]);

      await pushWithClockError(worker, SECOND_PHONE, 5, -50 * MINUTES_PER_YEAR);

      expect((await pullChild()).phone).toBe(SECOND_PHONE);
    });

    test("lets the earlier edit lose although its device's clock is years ahead", async () => {
      await coworker.pushChanges([buildPhoneChange(SECOND_PHONE, 5)]);

      await pushWithClockError(worker, FIRST_PHONE, 10, 9 * MINUTES_PER_YEAR);

      expect((await pullChild()).phone).toBe(SECOND_PHONE);
    });

    test("clamps a future updatedAt to the server's clock", async () => {
      await worker.pushChanges([buildPhoneChange(FIRST_PHONE, -MINUTES_PER_YEAR)]);

      const { changes, serverTime } = await worker.pullAll();

      expect(Date.parse(changes.beneficiaries[0].updatedAt)).toBeLessThanOrEqual(Date.parse(serverTime));
    });
  });
});
