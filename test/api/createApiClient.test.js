import { inspect } from "node:util";

import { createApiClient } from "../../api/createApiClient";
import { CAPTIVE_PORTAL_PAGE, createFakeAdapter } from "../support/fakeAdapter";
import { buildSessionReply, createAcceptingHandlers } from "../support/syncReplies";

const UNAUTHORIZED = { status: 401, data: { code: "unauthenticated" } };

let adapter;
let tokens;
let onSessionRevoked;
let client;
beforeEach(() => {
  adapter = createFakeAdapter({
    ...createAcceptingHandlers(),
    "/echo": ({ authorization, body }) => (authorization === "Bearer access-2" ? { data: { body } } : UNAUTHORIZED),
  });
  tokens = { accessToken: "access-1", refreshToken: "refresh-1" };
  onSessionRevoked = jest.fn();
  client = createApiClient({
    adapter,
    getTokens: () => tokens,
    onTokensRefreshed: async (newTokens) => (tokens = newTokens),
    onSessionRevoked,
  });
});

test("repeats a request with its body after refreshing an expired token", async () => {
  const { data } = await client.post("/echo", { name: "Asha" });

  expect(data).toEqual({ body: { name: "Asha" } });
});

test("refreshes once for simultaneous requests", async () => {
  await Promise.all([client.get("/echo"), client.get("/echo"), client.get("/echo")]);

  expect(adapter.listRequests("/auth/refresh")).toHaveLength(1);
});

test("does not refresh again when the new token is rejected too", async () => {
  adapter.handlers["/echo"] = () => UNAUTHORIZED;

  await expect(client.get("/echo")).rejects.toMatchObject({ status: 401 });
  expect(adapter.listRequests("/auth/refresh")).toHaveLength(1);
});

test("ends the session on a 401 from refresh", async () => {
  adapter.handlers["/auth/refresh"] = () => UNAUTHORIZED;

  await expect(client.get("/echo")).rejects.toMatchObject({ code: "unauthenticated" });
  expect(onSessionRevoked).toHaveBeenCalledTimes(1);
});

test.each([
  ["a lost connection", null, "offline"],
  ["a 503", { status: 503, data: "" }, "server"],
  ["a 429", { status: 429, data: {} }, "throttled"],
  ["a captive portal's 200", CAPTIVE_PORTAL_PAGE, "offline"],
  ["a captive portal's 401", { ...CAPTIVE_PORTAL_PAGE, status: 401 }, "offline"],
  ["a captive portal's 511", { ...CAPTIVE_PORTAL_PAGE, status: 511 }, "offline"],
])("keeps the session after %s on refresh", async (_, reply, expectedCode) => {
  adapter.handlers["/auth/refresh"] = () => reply;

  await expect(client.get("/echo")).rejects.toMatchObject({ code: expectedCode });
  expect(onSessionRevoked).not.toHaveBeenCalled();
  expect(tokens.refreshToken).toBe("refresh-1");
});

test("ignores a 401 for tokens that a password change replaced during the refresh", async () => {
  adapter.handlers["/auth/refresh"] = () => {
    tokens = buildSessionReply({ accessToken: "access-2", refreshToken: "refresh-2" }).data;
    return UNAUTHORIZED;
  };

  await expect(client.get("/echo")).resolves.toMatchObject({ status: 200 });
  expect(onSessionRevoked).not.toHaveBeenCalled();
});

test("sends nothing without tokens", async () => {
  tokens = null;

  await expect(client.get("/echo")).rejects.toMatchObject({ code: "unauthenticated" });
  expect(adapter.listRequests("/echo")).toEqual([]);
});

test("exposes the code and field errors of a refusal", async () => {
  const body = { code: "invalid", fieldErrors: { phone: ["duplicate"] } };
  adapter.handlers["/echo"] = () => ({ status: 400, data: body });

  await expect(client.post("/echo", {})).rejects.toMatchObject({ status: 400, ...body });
});

test("keeps the token and the payload out of an error", async () => {
  adapter.handlers["/echo"] = () => ({ status: 500, data: "" });

  const error = await client.post("/echo", { name: "Asha" }).catch((failure) => failure);

  expect(inspect(error, { depth: null })).not.toMatch(/Asha|access-1/);
});
