import { createSessionManager } from "../../auth/sessionManager";
import { listRecords, saveRecord } from "../../database/recordRepository";
import { buildChild } from "../support/factories";
import { createFakeAdapter } from "../support/fakeAdapter";
import { createFakeServices } from "../support/fakeServices";
import { buildSessionReply, createAcceptingHandlers, PROFILE, refuseChanges } from "../support/syncReplies";
import { waitForState } from "../support/waitForState";

const DAY_MS = 86_400_000;
const CREDENTIALS = { identifier: "9000000001", password: "correct horse" };
const WRONG_CREDENTIALS = { ...CREDENTIALS, password: "wrong" };
const UNAUTHORIZED = { status: 401, data: { code: "wrongCredentials" } };

let services;
let adapter;
let currentTime;
let manager;

async function launchApp() {
  await manager?.close();
  manager = createSessionManager({ services, adapter, getCurrentTime: () => currentTime });
  await manager.restoreSession();
}

function setOnline(isOnline) {
  const handlers = createAcceptingHandlers();
  adapter.handlers = isOnline ? handlers : Object.fromEntries(Object.keys(handlers).map((path) => [path, () => null]));
  services.network.setOnline(isOnline);
}

async function signInAndSync() {
  await manager.signIn(CREDENTIALS);
  await manager.getWorkspace().syncEngine.waitUntilIdle();
}

const saveChild = () => saveRecord(manager.getWorkspace().database, "beneficiaries", buildChild());
const listChildren = () => listRecords(manager.getWorkspace().database, "beneficiaries");

beforeEach(async () => {
  services = createFakeServices();
  adapter = createFakeAdapter(createAcceptingHandlers());
  currentTime = Date.parse("2026-06-15T06:30:00Z");
  await launchApp();
});
afterEach(() => manager.close());

describe("first sign-in", () => {
  test("a new installation is signed out", () => {
    expect(manager.getState()).toEqual({ status: "signedOut", profile: null, needsPassword: false, lockReason: null });
  });

  test("opens the workspace and tags crash reports with id and role only", async () => {
    await manager.signIn(CREDENTIALS);

    expect(manager.getState()).toMatchObject({ status: "signedIn", profile: PROFILE });
    expect(services.crashReports.user).toEqual({ id: PROFILE.id, role: "worker" });
  });

  test.each([
    [UNAUTHORIZED, "wrongCredentials"],
    [{ status: 429, data: {} }, "throttled"],
    [{ status: 502, data: "" }, "serverUnavailable"],
    [null, "firstSignInOffline"],
  ])("maps the reply %j to %s", async (reply, expectedCode) => {
    adapter.handlers["/auth/login"] = () => reply;

    await expect(manager.signIn(CREDENTIALS)).rejects.toMatchObject({ code: expectedCode });
  });

  test("stores no password, and only items that secure storage accepts", async () => {
    const centreIds = Array.from({ length: 200 }, services.random.createUuid);
    adapter.handlers["/auth/login"] = () => buildSessionReply({ profile: { ...PROFILE, centreIds } });

    await manager.signIn(CREDENTIALS);

    for (const [key, value] of services.secureStorage.items) {
      expect(key).toMatch(/^[\w.-]+$/);
      expect(value.length).toBeLessThan(2048);
      expect(value).not.toContain(CREDENTIALS.password);
    }
  });
});

describe("cached session", () => {
  beforeEach(async () => {
    await signInAndSync();
    setOnline(false);
  });

  test("opens offline on day 30", async () => {
    currentTime += 30 * DAY_MS;

    await launchApp();

    expect(manager.getState()).toMatchObject({ status: "signedIn", profile: PROFILE });
  });

  test("locks after 30 days without the server and keeps the data", async () => {
    await saveChild();
    currentTime += 31 * DAY_MS;

    await launchApp();
    expect(manager.getState()).toMatchObject({ status: "signedOut", lockReason: "expired" });

    setOnline(true);
    await manager.signIn(CREDENTIALS);
    expect(await listChildren()).toHaveLength(1);
  });

  test("locks when the app returns to the foreground after 30 days", async () => {
    currentTime += 31 * DAY_MS;

    services.appState.setForeground(true);

    expect(await waitForState(manager, { status: "signedOut" })).toMatchObject({ lockReason: "expired" });
  });

  test("a sync restarts the 30 days", async () => {
    currentTime += 20 * DAY_MS;
    setOnline(true);
    await manager.getWorkspace().syncEngine.waitUntilIdle();
    currentTime += 20 * DAY_MS;

    await launchApp();

    expect(manager.getState().status).toBe("signedIn");
  });

  test("reports a database that does not open", async () => {
    services.sqlite.openDatabase = () => Promise.reject(new Error("disk I/O error"));

    await launchApp();

    expect(manager.getState().status).toBe("failed");
    expect(services.crashReports.errors).toMatchObject([{ message: "disk I/O error" }]);
  });
});

describe("offline sign-in", () => {
  beforeEach(async () => {
    await signInAndSync();
    await manager.signOut();
    setOnline(false);
  });

  test.each(["+91 90000 00001", " Meena@Example.org "])("accepts the identifier %j", async (identifier) => {
    await manager.signIn({ ...CREDENTIALS, identifier });

    expect(manager.getState()).toMatchObject({ status: "signedIn", needsPassword: false });
  });

  test("rejects a user who never signed in on the phone", async () => {
    const signingIn = manager.signIn({ ...CREDENTIALS, identifier: "9000000002" });

    await expect(signingIn).rejects.toMatchObject({ code: "firstSignInOffline" });
  });

  test("locks after five wrong passwords, also across a restart", async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await expect(manager.signIn(WRONG_CREDENTIALS)).rejects.toMatchObject({ code: "wrongCredentials" });
    }

    await launchApp();

    await expect(manager.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "offlineLocked" });
  });

  test("locks after 30 days", async () => {
    currentTime += 31 * DAY_MS;

    await expect(manager.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "offlineLocked" });
  });

  test("rejects a password that the server has rejected since", async () => {
    adapter.handlers["/auth/login"] = () => UNAUTHORIZED;
    await expect(manager.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "wrongCredentials" });
    setOnline(false);

    await expect(manager.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "firstSignInOffline" });
  });

  test("asks for the password once when the connection returns, and then syncs", async () => {
    await manager.signIn(CREDENTIALS);
    await saveChild();

    setOnline(true);
    expect(manager.getState().needsPassword).toBe(true);
    await manager.confirmPassword(CREDENTIALS.password);
    await manager.getWorkspace().syncEngine.waitUntilIdle();

    expect(manager.getState().needsPassword).toBe(false);
    expect(adapter.listRequests("/sync/push")).toHaveLength(1);
  });

  test("stays signed in after a mistyped confirmation", async () => {
    await manager.signIn(CREDENTIALS);
    setOnline(true);
    adapter.handlers["/auth/login"] = () => UNAUTHORIZED;

    await expect(manager.confirmPassword("wrong")).rejects.toMatchObject({ code: "wrongCredentials" });
    expect(manager.getState()).toMatchObject({ status: "signedIn", needsPassword: true });
  });
});

describe("while signed in", () => {
  beforeEach(signInAndSync);

  test("a 401 on refresh locks the app and deletes the offline verifier", async () => {
    adapter.handlers["/sync/pull"] = adapter.handlers["/auth/refresh"] = () => UNAUTHORIZED;

    await manager.getWorkspace().syncEngine.syncNow();

    expect(await waitForState(manager, { status: "signedOut" })).toMatchObject({ lockReason: "revoked" });
    setOnline(false);
    await expect(manager.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "firstSignInOffline" });
  });

  test("a new password keeps the workspace and replaces the verifier", async () => {
    const workspace = manager.getWorkspace();

    await manager.adoptSession(buildSessionReply({ accessToken: "access-9" }).data, "new password");

    expect(manager.getWorkspace()).toBe(workspace);
    await manager.signOut();
    setOnline(false);
    await expect(manager.signIn(CREDENTIALS)).rejects.toMatchObject({ code: "wrongCredentials" });
    await manager.signIn({ ...CREDENTIALS, password: "new password" });
    expect(manager.getState().status).toBe("signedIn");
  });

  test("refused records, pending records and photos block sign-out", async () => {
    const { database, syncEngine } = manager.getWorkspace();
    adapter.handlers["/sync/push"] = refuseChanges;
    await saveChild();
    await syncEngine.syncNow();
    await saveChild();
    await database.run("INSERT INTO media (key, local_uri, owner_type, owner_id) VALUES ('k', 'u', 'centres', 'c')");

    await expect(manager.signOut()).rejects.toMatchObject({ code: "unsyncedRecords", unsyncedCount: 3 });
    expect(manager.getState().status).toBe("signedIn");
  });

  test("sign-out revokes the tokens and survives a restart", async () => {
    await manager.signOut();
    await launchApp();

    expect(manager.getState()).toMatchObject({ status: "signedOut", lockReason: null });
    expect(adapter.listRequests("/auth/logout")).toMatchObject([{ authorization: "Bearer access-1" }]);
  });

  test("sign-out removes the stored session without waiting for a request that hangs", async () => {
    const resolveRefresh = await new Promise((onRefreshStarted) => {
      adapter.handlers["/sync/pull"] = () => UNAUTHORIZED;
      adapter.handlers["/auth/refresh"] = () => new Promise(onRefreshStarted);
      manager.getWorkspace().syncEngine.syncNow();
    });

    const signingOut = manager.signOut();
    await waitForState(manager, { status: "signedOut" });
    const isSessionStored = services.secureStorage.items.has("session");
    resolveRefresh(null);
    await signingOut;

    expect(isSessionStored).toBe(false);
  });

  test("sign-out with removeData leaves nothing of the user", async () => {
    const deleteDatabase = jest.spyOn(services.sqlite, "deleteDatabase");

    await manager.signOut({ removeData: true });

    expect(deleteDatabase).toHaveBeenCalledTimes(1);
    expect([...services.secureStorage.items]).toEqual([]);
  });
});
