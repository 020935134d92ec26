import { createHttpClient } from "../../support/apiSession";
import { CONTRACT_SERVERS, setUpContractFixture } from "./contractFixture";

describe.each(CONTRACT_SERVERS)("sessions on %s", (_, startServer) => {
  const fixture = setUpContractFixture(startServer);
  const post = (route, body) => createHttpClient(fixture.server).post(route, body);

  test("returns the profile with the assigned centres", async () => {
    const { profile } = await fixture.signIn("worker");

    expect(profile).toEqual({
      id: fixture.accounts.worker.id,
      name: "Sunita Devi",
      phone: fixture.accounts.worker.phone,
      email: fixture.accounts.worker.email,
      role: "worker",
      regionId: fixture.sector.id,
      centreIds: [fixture.centres[0].id],
      scopeVersion: expect.any(Number),
    });
  });

  test.each([
    ["a phone number with +91 and spaces", ({ phone }) => `+91 ${phone.slice(0, 5)} ${phone.slice(5)}`],
    ["an e-mail address in upper case", ({ email }) => email.toUpperCase()],
  ])("accepts %s", async (_, getIdentifier) => {
    const { worker } = fixture.accounts;

    const response = await post("/auth/login", { identifier: getIdentifier(worker), password: worker.password });

    expect(response.status).toBe(200);
  });

  test("answers a wrong password and an unknown account alike", async () => {
    const responses = await Promise.all(
      [fixture.accounts.worker.email, "nobody@example.org"].map((identifier) =>
        post("/auth/login", { identifier, password: "wrong-password" }),
      ),
    );

    const expected = { status: 401, data: { code: "unauthorized" } };
    expect(responses).toMatchObject([expected, expected]);
  });

  test("accepts a refresh token a second time", async () => {
    const { refreshToken } = await fixture.signIn("worker");
    await post("/auth/refresh", { refreshToken });

    const { data } = await post("/auth/refresh", { refreshToken });

    const pullResponse = await createHttpClient(fixture.server, data.accessToken).get("/sync/pull");
    expect(pullResponse.status).toBe(200);
  });

  test("revokes both tokens at sign-out", async () => {
    const { http, refreshToken } = await fixture.signIn("worker");

    await http.post("/auth/logout", { refreshToken });

    expect((await http.get("/sync/pull")).status).toBe(401);
    expect((await post("/auth/refresh", { refreshToken })).status).toBe(401);
  });

  test("refuses a push without a token", async () => {
    expect((await post("/sync/push", { changes: [] })).status).toBe(401);
  });
});
