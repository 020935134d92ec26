import { listDownloadedCentreIds } from "../../database/centreDownloadRepository";
import { storePulledRecords } from "../../database/pulledRecordRepository";
import { getRecord, listRecords, saveRecord } from "../../database/recordRepository";
import { buildCentre, buildChild, CENTRE_ID, createTestId } from "../support/factories";
import { createSyncFixture } from "../support/syncFixture";
import { buildPullReply, PROFILE, refuseChanges } from "../support/syncReplies";

let adapter, database, syncEngine;

const listPullParams = () => adapter.listRequests("/sync/pull").map(({ params }) => params);
const setPullHandler = (buildPage) => (adapter.handlers["/sync/pull"] = ({ params }) => buildPage(params));
const listIds = async (collection) => (await listRecords(database, collection)).map(({ id }) => id);

describe("a worker's phone", () => {
  beforeEach(async () => {
    ({ adapter, database, syncEngine } = await createSyncFixture());
  });

  test("makes one request when there is nothing to do", async () => {
    await syncEngine.syncNow();
    const requestCount = listPullParams().length;

    await syncEngine.syncNow();

    expect(listPullParams().slice(requestCount)).toMatchObject([
      { since: "2026-06-15T06:30:00.000Z", centreIds: CENTRE_ID, recordsOnly: null },
    ]);
    expect(adapter.listRequests("/sync/push")).toEqual([]);
  });

  test("sends the oldest lastPulledAt unchanged", async () => {
    setPullHandler(({ recordsOnly }) =>
      buildPullReply({ pulledAt: recordsOnly ? "2026-06-15T06:30:00.900Z" : "2026-06-15T06:30:00.100Z" }),
    );
    await syncEngine.syncNow();

    await syncEngine.syncNow();

    expect(listPullParams().at(-1).since).toBe("2026-06-15T06:30:00.100Z");
  });

  test("skips a collection that only a newer server knows", async () => {
    setPullHandler(() => buildPullReply({ changes: { stockItems: [{ id: "1" }] } }));

    await syncEngine.syncNow();

    expect(syncEngine.getState()).toMatchObject({ failure: null, hasCompletedFirstSync: true });
  });

  describe("after an interrupted download", () => {
    const [firstChild, secondChild] = [buildChild(), buildChild()];
    const firstPage = buildPullReply({ changes: { beneficiaries: [firstChild] }, nextCursor: "page-2" });
    beforeEach(async () => {
      setPullHandler(({ recordsOnly, cursor }) => (cursor ? null : recordsOnly ? firstPage : buildPullReply()));
      await syncEngine.syncNow();
    });

    test("does not count the centre as held", async () => {
      expect(await listDownloadedCentreIds(database)).toEqual([]);
      expect(syncEngine.getState().hasCompletedFirstSync).toBe(false);
    });

    test("resumes at the stored cursor and continues the progress count", async () => {
      const requestCount = listPullParams().length;
      setPullHandler(({ cursor }) => buildPullReply({ changes: { beneficiaries: cursor ? [secondChild] : [] } }));

      await syncEngine.syncNow();

      expect(listPullParams()[requestCount]).toMatchObject({ cursor: "page-2", centreIds: CENTRE_ID });
      expect(await listIds("beneficiaries")).toEqual([firstChild.id, secondChild.id]);
      expect(syncEngine.getState()).toMatchObject({ hasCompletedFirstSync: true, downloadedRecordCount: 2 });
    });

    test("starts again when the server rejects the cursor", async () => {
      setPullHandler(({ cursor }) => (cursor ? { status: 400, data: { code: "invalid" } } : buildPullReply()));

      await syncEngine.syncNow();

      expect(listPullParams().at(-1)).toMatchObject({ since: null, recordsOnly: true });
      expect(await listDownloadedCentreIds(database)).toEqual([CENTRE_ID]);
    });
  });

  describe("after losing its centre", () => {
    const pulledChild = buildChild();
    const profile = { ...PROFILE, centreIds: [], scopeVersion: 2 };
    beforeEach(async () => {
      await syncEngine.syncNow();
      await storePulledRecords(database, { centres: [buildCentre({ id: CENTRE_ID })], beneficiaries: [pulledChild] });
      adapter.handlers["/sync/push"] = refuseChanges;
    });

    test("removes the synced records and keeps the refused one", async () => {
      const refusedChild = await saveRecord(database, "beneficiaries", buildChild());
      setPullHandler(() => buildPullReply({ profile }));

      await syncEngine.syncNow();

      expect(await listIds("beneficiaries")).toEqual([refusedChild.id]);
      expect(await listIds("centres")).toEqual([]);
    });

    test("removes nothing until the directory has arrived", async () => {
      setPullHandler(({ since }) => (since ? buildPullReply({ profile }) : null));

      await syncEngine.syncNow();

      expect(await listIds("centres")).toEqual([CENTRE_ID]);
    });

    test("downloads the centre in full when it is assigned again", async () => {
      setPullHandler(() => buildPullReply({ profile }));
      await syncEngine.syncNow();

      setPullHandler(() => buildPullReply({ profile: { ...PROFILE, scopeVersion: 3 } }));
      await syncEngine.syncNow();

      expect(listPullParams().at(-1)).toMatchObject({ since: null, centreIds: CENTRE_ID, recordsOnly: true });
    });
  });
});

describe("an administrator's phone", () => {
  const profile = { ...PROFILE, role: "admin", centreIds: [] };
  const centreIds = Array.from({ length: 51 }, createTestId);
  beforeEach(async () => {
    ({ adapter, database, syncEngine } = await createSyncFixture({ profile }));
    const centres = centreIds.map((id) => buildCentre({ id }));
    setPullHandler(({ since, recordsOnly, centreIds: centreId }) => {
      const fullChanges = recordsOnly
        ? { beneficiaries: [buildChild({ id: `child-${centreId}`, centreId })] }
        : { centres };
      return buildPullReply({ profile, changes: since ? {} : fullChanges });
    });
    await syncEngine.syncNow();
  });

  async function openCentres(ids) {
    for (const centreId of ids) await syncEngine.downloadCentre(centreId);
  }

  test("downloads a centre only when it is opened", async () => {
    expect(await listIds("beneficiaries")).toEqual([]);

    expect(await syncEngine.downloadCentre(centreIds[0])).toBe(true);

    expect(await listIds("beneficiaries")).toEqual([`child-${centreIds[0]}`]);
  });

  test("returns false for a centre that cannot be downloaded offline", async () => {
    setPullHandler(() => null);

    expect(await syncEngine.downloadCentre(centreIds[0])).toBe(false);
  });

  test("keeps the 50 most recently opened centres", async () => {
    await openCentres([...centreIds.slice(0, 50), centreIds[0], centreIds[50]]);

    expect(await listDownloadedCentreIds(database)).toHaveLength(50);
    expect(await getRecord(database, "beneficiaries", `child-${centreIds[0]}`)).not.toBeNull();
    expect(await getRecord(database, "beneficiaries", `child-${centreIds[1]}`)).toBeNull();
  });

  test("also keeps a centre with unsynced data", async () => {
    await openCentres([centreIds[0]]);
    adapter.handlers["/sync/push"] = refuseChanges;
    await saveRecord(database, "beneficiaries", buildChild({ centreId: centreIds[0] }));

    await openCentres(centreIds.slice(1));

    expect(await listDownloadedCentreIds(database)).toHaveLength(51);
  });
});
