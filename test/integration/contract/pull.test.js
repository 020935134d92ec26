import { randomUUID } from "node:crypto";
import { createTestSector } from "../../support/testSector";
import {
  CONTRACT_SERVERS,
  buildChange,
  buildGrowthEntry,
  getTimeMinutesAgo,
  listIds,
  setUpContractFixture,
} from "./contractFixture";

describe.each(CONTRACT_SERVERS)("pull on %s", (_, startServer) => {
  const fixture = setUpContractFixture(startServer);

  async function pullChangesAs(accountKey, params) {
    return (await (await fixture.signIn(accountKey)).pullAll(params)).changes;
  }

  async function loadEntries(entryCount) {
    const child = await fixture.createStoredChild();
    const fields = { centreId: child.centreId, updatedAt: child.updatedAt, deleted: false };
    const entries = Array.from({ length: entryCount }, () => buildGrowthEntry(child, fields));
    await fixture.server.loadRecords({ entries });
    return entries;
  }

  async function moveFirstCentre() {
    const region = { id: randomUUID(), name: "Fatehpur", parentId: fixture.district.id };
    const admin = await fixture.signIn("admin");
    await admin.pushRecords({ regions: [region], centres: [{ ...fixture.centres[0], regionId: region.id }] });
  }

  describe("scope", () => {
    test("sends a worker her own centre and the regions above it", async () => {
      const changes = await pullChangesAs("worker");

      expect(listIds(changes.centres)).toEqual([fixture.centres[0].id]);
      expect(listIds(changes.regions)).toEqual(listIds([fixture.district, fixture.sector]));
    });

    test("sends the built-in checklist template", async () => {
      expect((await pullChangesAs("worker")).checklistTemplates).toMatchObject([{ regionId: null, version: 1 }]);
    });

    test("ignores a requested centre that is out of scope", async () => {
      const child = await fixture.createStoredChild();

      const changes = await pullChangesAs("otherWorker", { centreIds: child.centreId });

      expect(listIds(changes.beneficiaries)).toEqual([]);
    });

    test("sends only the directory for an empty centreIds", async () => {
      await fixture.createStoredChild();

      const changes = await pullChangesAs("worker", { centreIds: "" });

      expect([listIds(changes.centres), listIds(changes.beneficiaries)]).toEqual([[fixture.centres[0].id], []]);
    });

    test("sends an administrator the centres of her region only, without their records", async () => {
      await createTestSector(fixture.server);
      await fixture.createStoredChild();

      const changes = await pullChangesAs("admin");

      expect(listIds(changes.centres)).toEqual(listIds(fixture.centres));
      expect(listIds(changes.beneficiaries)).toEqual([]);
    });

    test("sends only a requested centre's records with recordsOnly", async () => {
      const child = await fixture.createStoredChild();
      await fixture.createStoredChild({ centreId: fixture.centres[1].id });

      const changes = await pullChangesAs("admin", { centreIds: child.centreId, recordsOnly: true });

      expect(Object.values(changes).flat()).toEqual([child]);
    });

    test("hides a colleague's contact details from a worker", async () => {
      const { users } = await pullChangesAs("worker");

      const coworker = users.find(({ id }) => id === fixture.accounts.coworker.id);
      expect(coworker).toMatchObject({ name: "Rekha Verma", phone: null, email: null });
    });

    test("shows a worker's contact details to her administrator", async () => {
      const { id, phone, email } = fixture.accounts.worker;

      const { users } = await pullChangesAs("admin");

      expect(users).toContainEqual(expect.objectContaining({ id, phone, email }));
    });

    test("changes scopeVersion when an assigned centre moves", async () => {
      const worker = await fixture.signIn("worker");

      await moveFirstCentre();

      expect((await worker.pullAll()).profile.scopeVersion).not.toEqual(worker.profile.scopeVersion);
    });
  });

  describe("since", () => {
    test("omits records that have not changed", async () => {
      await fixture.createStoredChild();
      const { pulledAt } = await (await fixture.signIn("worker")).pullAll();

      const changes = await pullChangesAs("worker", { since: pulledAt });

      expect([listIds(changes.centres), listIds(changes.beneficiaries)]).toEqual([[], []]);
    });

    test("includes an edit that was made a week ago and pushed since", async () => {
      const { pulledAt } = await (await fixture.signIn("worker")).pullAll();
      const child = fixture.buildChild();
      const change = buildChange("beneficiaries", child, { updatedAt: getTimeMinutesAgo(7 * 24 * 60) });
      await (await fixture.signIn("coworker")).pushChanges([change]);

      const changes = await pullChangesAs("worker", { since: pulledAt });

      expect(listIds(changes.beneficiaries)).toEqual([child.id]);
    });

    test("includes a deleted record", async () => {
      const child = await fixture.createStoredChild();
      const { pulledAt } = await (await fixture.signIn("worker")).pullAll();
      await (await fixture.signIn("supervisor")).pushRecords({ beneficiaries: [{ ...child, deleted: true }] });

      const changes = await pullChangesAs("worker", { since: pulledAt });

      expect(changes.beneficiaries).toMatchObject([{ id: child.id, deleted: true }]);
    });
  });

  describe("pages", () => {
    test("sends 2,500 records once each, in pages of at most 2,000", async () => {
      const entries = await loadEntries(2500);
      const worker = await fixture.signIn("worker");

      const firstPage = await worker.pullPage();
      const lastPage = await worker.pullPage({ cursor: firstPage.nextCursor });

      expect(Object.values(firstPage.changes).flat()).toHaveLength(2000);
      expect(lastPage.nextCursor).toBeNull();
      expect(listIds([...firstPage.changes.entries, ...lastPage.changes.entries])).toEqual(listIds(entries));
    });

    test("keeps the first page's pulledAt, so that a write between pages is not skipped", async () => {
      await loadEntries(2100);
      const worker = await fixture.signIn("worker");
      const firstPage = await worker.pullPage();
      const child = await fixture.createStoredChild();

      const { pulledAt } = await worker.pullPage({ cursor: firstPage.nextCursor });

      expect(await worker.pullRecord("beneficiaries", child.id, { since: pulledAt })).toEqual(child);
    });

    test("restarts the pull for a malformed cursor", async () => {
      const worker = await fixture.signIn("worker");

      const { changes } = await worker.pullPage({ cursor: "page-2" });

      expect(listIds(changes.regions)).toContain(fixture.district.id);
    });

    test("restarts the pull for a cursor of another scopeVersion", async () => {
      await loadEntries(2100);
      const worker = await fixture.signIn("worker");
      const { nextCursor } = await worker.pullPage();
      await moveFirstCentre();

      const { changes } = await worker.pullPage({ cursor: nextCursor });

      expect(listIds(changes.regions)).toContain(fixture.district.id);
    });
  });
});
