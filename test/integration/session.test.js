import { createCredentialStore } from "../../auth/credentialStore";
import { createHttpClient } from "../support/apiSession";
import { setUpSyncScenario } from "../support/syncScenario";
import { waitForState } from "../support/waitForState";

const EXPIRE_TOKEN_SCRIPT = `
import sys
from datetime import timedelta
from rest_framework_simplejwt.tokens import AccessToken
token = AccessToken(sys.stdin.read())
token.set_exp(lifetime=timedelta(days=-1))
print(token)
`;

const scenario = setUpSyncScenario();

let device;
let sessionItem;
beforeEach(async () => {
  device = await scenario.signInDevice("worker");
  sessionItem = createCredentialStore(device.services.secureStorage).getSessionItem();
});

async function expireAccessToken() {
  const { userId, tokens } = await sessionItem.get();
  const command = ["shell", "--no-imports", "--command", EXPIRE_TOKEN_SCRIPT];
  const output = await scenario.server.runCommand(command, { input: tokens.accessToken });
  await sessionItem.set({ userId, tokens: { ...tokens, accessToken: output.trim() } });
}

async function revokeSessionOnServer() {
  const { tokens } = await sessionItem.get();
  await createHttpClient(scenario.server, tokens.accessToken).post("/auth/logout");
  await device.sync();
  return waitForState(device.sessionManager, { status: "signedOut" });
}

test("a token that expires offline keeps the session", async () => {
  await expireAccessToken();
  await device.restart();
  await device.saveRecord("beneficiaries", scenario.buildChild());
  const paths = [];

  const state = await device.sync((config, send) => {
    paths.push(config.url);
    return send(config);
  });

  expect(paths.slice(0, 3)).toEqual(["/sync/push", "/auth/refresh", "/sync/push"]);
  expect(state).toMatchObject({ pendingCount: 0, failure: null });
  expect(device.sessionManager.getState().status).toBe("signedIn");
});

test("after a 401 on refresh the queue survives and syncs at the next sign-in", async () => {
  const child = await device.saveRecord("beneficiaries", scenario.buildChild());
  expect(await revokeSessionOnServer()).toMatchObject({ lockReason: "revoked" });
  expect(await scenario.listStoredChildren()).toEqual([]);
  await device.restart();

  await device.signIn(scenario.accounts.worker);

  expect(await scenario.listStoredChildren()).toMatchObject([{ id: child.id }]);
});

test("a second user on the phone sees and sends nothing of the first", async () => {
  await scenario.loadChild({ name: "Synced" });
  await device.sync();
  await device.saveRecord("beneficiaries", scenario.buildChild({ name: "Unsynced" }));
  await revokeSessionOnServer();

  await device.signIn(scenario.accounts.otherWorker);

  expect(await device.listRecords("beneficiaries")).toEqual([]);
  expect(device.syncEngine.getState()).toMatchObject({ pendingCount: 0, refusedCount: 0 });
  expect(await scenario.listStoredChildren()).toMatchObject([{ name: "Synced" }]);
});

test("sign-out revokes the refresh token on the server", async () => {
  const { tokens } = await sessionItem.get();

  await device.whileOnline(device.sessionManager.signOut);

  const response = await createHttpClient(scenario.server).post("/auth/refresh", { refreshToken: tokens.refreshToken });
  expect(response.status).toBe(401);
});

test("work done after an offline sign-in by e-mail syncs once the password is confirmed", async () => {
  const { email, password } = scenario.accounts.worker;
  await device.whileOnline(device.sessionManager.signOut);
  await device.sessionManager.signIn({ identifier: email.toUpperCase(), password });
  const child = await device.saveRecord("beneficiaries", scenario.buildChild());

  await device.whileOnline(() => device.sessionManager.confirmPassword(password));

  expect(await scenario.listStoredChildren()).toMatchObject([{ id: child.id }]);
});
