import { markCentreOpened } from "../../database/centreDownloadRepository";
import { startLiveUpdates } from "../../sync/liveUpdates";
import { createObservableState } from "../../utils/createObservableState";
import { createFakeServices } from "../support/fakeServices";
import { openTestDatabase } from "../support/testDatabase";

const HINT = { type: "hint", spreadSeconds: 0 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startClient({ role = "worker", accessToken = "access-1" } = {}) {
  const database = await openTestDatabase();
  const services = createFakeServices({ config: { apiUrl: "https://bagiya.example.org" } });
  const syncEngine = { ...createObservableState({ isOnline: true }), syncNow: jest.fn() };
  const apiClient = { getAccessToken: () => accessToken };
  const stop = startLiveUpdates({ database, apiClient, syncEngine, services, getRole: () => role });
  const { sockets } = services.webSockets;
  sockets[0]?.acceptConnection();
  await jest.advanceTimersByTimeAsync(0);
  return { database, services, syncEngine, sockets, stop };
}

test("sends the token in a message and not in the URL", async () => {
  const { sockets } = await startClient();

  expect(sockets[0].url).toBe("wss://bagiya.example.org/live");
  expect(sockets[0].sentMessages).toEqual([{ accessToken: "access-1", centreIds: [] }]);
});

test("does not connect after an offline sign-in, which has no token", async () => {
  const { sockets } = await startClient({ accessToken: null });

  expect(sockets).toEqual([]);
});

test("subscribes again only when the held centres change", async () => {
  const { database, sockets } = await startClient({ role: "admin" });

  await markCentreOpened(database, "centre-1");
  await markCentreOpened(database, "centre-1");
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0].sentMessages.map(({ centreIds }) => centreIds)).toEqual([[], ["centre-1"]]);
});

test("syncs at once on a hint", async () => {
  const { sockets, syncEngine } = await startClient();

  sockets[0].deliverMessage(HINT);

  expect(syncEngine.syncNow).toHaveBeenCalledTimes(1);
});

test("lets an administrator pull once a minute under a hint every second", async () => {
  const { sockets, syncEngine } = await startClient({ role: "admin" });

  for (let second = 0; second < 300; second += 1) {
    sockets[0].deliverMessage(HINT);
    jest.advanceTimersByTime(1000);
  }

  expect(syncEngine.syncNow).toHaveBeenCalledTimes(6);
});

test("delays a hint that went to a whole region", async () => {
  const { sockets, syncEngine } = await startClient();

  sockets[0].deliverMessage({ type: "hint", spreadSeconds: 120 });

  jest.advanceTimersByTime(119_000);
  expect(syncEngine.syncNow).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  expect(syncEngine.syncNow).toHaveBeenCalledTimes(1);
});

test("doubles the delay before each reconnection", async () => {
  const { sockets } = await startClient();

  const delays = [1, 2, 3].map(() => {
    const dropTime = Date.now();
    sockets.at(-1).dropConnection();
    jest.advanceTimersToNextTimer();
    return Date.now() - dropTime;
  });

  expect(delays).toEqual([5000, 10_000, 20_000]);
  expect(sockets).toHaveLength(4);
});

test("pulls after a reconnection, for the hints that it missed", async () => {
  const { sockets, syncEngine } = await startClient();
  sockets[0].dropConnection();
  jest.advanceTimersToNextTimer();

  sockets[1].deliverMessage({ type: "subscribed" });
  jest.runAllTimers();

  expect(syncEngine.syncNow).toHaveBeenCalledTimes(1);
});

test("syncs when the server refuses the token", async () => {
  const { sockets, syncEngine } = await startClient();

  sockets[0].dropConnection(4401);

  expect(syncEngine.syncNow).toHaveBeenCalledTimes(1);
});

test("closes in the background and reconnects in the foreground", async () => {
  const { sockets, services } = await startClient();

  services.appState.setForeground(false);
  services.appState.setForeground(true);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("does not reconnect without network", async () => {
  const { sockets, syncEngine } = await startClient();
  sockets[0].dropConnection();

  syncEngine.setState({ isOnline: false });
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test("leaves no socket or timer when stopped", async () => {
  const { sockets, stop } = await startClient();
  sockets[0].deliverMessage(HINT);

  stop();

  expect(sockets[0].isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
