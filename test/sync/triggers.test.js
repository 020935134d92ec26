import { saveRecord } from "../../database/recordRepository";
import { buildChild, CENTRE_ID } from "../support/factories";
import { createSyncFixture } from "../support/syncFixture";
import { buildPullReply } from "../support/syncReplies";

const MINUTE_MS = 60_000;

let adapter, database, services, syncEngine;
let derive;
let runBackgroundTask;

async function advanceTime(milliseconds) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await syncEngine.waitUntilIdle();
}

async function countPullsDuring(action) {
  const initialCount = adapter.listRequests("/sync/pull").length;
  await action();
  await syncEngine.waitUntilIdle();
  return adapter.listRequests("/sync/pull").length - initialCount;
}

beforeEach(async () => {
  // 23:00 in India
  jest.useFakeTimers({ now: Date.parse("2026-06-15T17:30:00Z") });
  derive = jest.fn();
  runBackgroundTask = jest.fn();
  ({ adapter, database, services, syncEngine } = await createSyncFixture({
    derivations: [{ name: "test", dependsOnDate: true, run: derive }],
    backgroundTasks: [runBackgroundTask],
  }));
  await syncEngine.start();
  await syncEngine.waitUntilIdle();
});
afterEach(async () => {
  await syncEngine.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("syncs at start", () => {
  expect(syncEngine.getState()).toMatchObject({ isSyncing: false, lastSyncedAt: "2026-06-15T17:30:00.000Z" });
});

test("syncs every 15 minutes in the foreground", async () => {
  expect(await countPullsDuring(() => advanceTime(46 * MINUTE_MS))).toBe(3);
});

test("waits in the background and syncs when the app opens", async () => {
  services.appState.setForeground(false);

  expect(await countPullsDuring(() => advanceTime(46 * MINUTE_MS))).toBe(0);
  expect(await countPullsDuring(() => services.appState.setForeground(true))).toBe(1);
});

test("pushes a burst of writes in one request shortly afterwards", async () => {
  await saveRecord(database, "beneficiaries", buildChild());
  await saveRecord(database, "beneficiaries", buildChild());

  await advanceTime(2000);

  expect(adapter.listRequests("/sync/push")).toHaveLength(1);
  expect(syncEngine.getState().pendingCount).toBe(0);
});

test("counts an offline write and pushes it when the connection returns", async () => {
  services.network.setOnline(false);
  await saveRecord(database, "beneficiaries", buildChild());
  await advanceTime(MINUTE_MS);
  expect(syncEngine.getState()).toMatchObject({ isOnline: false, pendingCount: 1 });

  services.network.setOnline(true);
  await syncEngine.waitUntilIdle();

  expect(syncEngine.getState()).toMatchObject({ isOnline: true, pendingCount: 0, failure: null });
});

test.each([
  [0, [2500, 5000, 10_000]],
  [1, [5000, 10_000, 20_000]],
])("with jitter %d, retries a failure after %j ms", async (jitter, expectedDelays) => {
  jest.spyOn(Math, "random").mockReturnValue(jitter);
  adapter.handlers["/sync/pull"] = () => ({ status: 503, data: "" });
  await syncEngine.syncNow();

  for (const delay of expectedDelays) {
    expect(await countPullsDuring(() => advanceTime(delay - 1))).toBe(0);
    expect(await countPullsDuring(() => advanceTime(1))).toBe(1);
  }
});

test("merges the requests made during a sync into one further sync", async () => {
  adapter.handlers["/sync/pull"] = () => {
    adapter.handlers["/sync/pull"] = () => buildPullReply();
    [1, 2, 3].forEach(() => syncEngine.syncNow());
    return buildPullReply();
  };

  expect(await countPullsDuring(syncEngine.syncNow)).toBe(2);
});

test("stop cancels a request that hangs, and ends the triggers", async () => {
  await new Promise((resolve) => {
    adapter.handlers["/sync/pull"] = () => new Promise(() => resolve());
    syncEngine.syncNow();
  });

  await syncEngine.stop();

  expect(await countPullsDuring(() => advanceTime(46 * MINUTE_MS))).toBe(0);
  expect(services.crashReports.errors).toEqual([]);
});

describe("a derivation", () => {
  test("does not run again while nothing changes", async () => {
    await syncEngine.syncNow();

    expect(derive.mock.calls).toMatchObject([[{ centreId: CENTRE_ID, today: "2026-06-15" }]]);
  });

  test("runs after a pull changes the centre", async () => {
    adapter.handlers["/sync/pull"] = () => buildPullReply({ changes: { beneficiaries: [buildChild()] } });

    await syncEngine.syncNow();

    expect(derive).toHaveBeenCalledTimes(2);
  });

  test("runs at midnight in India without a network", async () => {
    await advanceTime(5 * MINUTE_MS);
    services.network.setOnline(false);
    await syncEngine.syncNow();

    await advanceTime(55 * MINUTE_MS);

    expect(derive).toHaveBeenLastCalledWith(expect.objectContaining({ today: "2026-06-16" }));
  });
});

describe("a background task", () => {
  test("does not delay records while it runs", async () => {
    runBackgroundTask.mockImplementation(({ signal }) => new Promise((resolve) => (signal.onabort = resolve)));
    await syncEngine.syncNow();
    await saveRecord(database, "beneficiaries", buildChild());

    await syncEngine.syncNow();

    expect(syncEngine.getState()).toMatchObject({ isSyncing: false, pendingCount: 0 });
  });

  test("is retried after a failure", async () => {
    runBackgroundTask.mockClear().mockRejectedValueOnce(new Error("Upload failed"));
    await syncEngine.syncNow();

    await advanceTime(5000);

    expect(runBackgroundTask).toHaveBeenCalledTimes(2);
  });
});
