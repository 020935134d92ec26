// Django, a Celery worker and the app's WebSocket client over a real Redis process.
import { randomUUID } from "node:crypto";
import WebSocket from "ws";

import { addDays, getToday } from "../../domain/calendar";
import { createHttpClient, signInToApi } from "../support/apiSession";
import { startCeleryWorker } from "../support/celeryWorker";
import { createSignedInDevice } from "../support/device";
import { startDjangoServer } from "../support/djangoServer";
import { buildChild } from "../support/factories";
import { startRedisServer } from "../support/redisServer";
import { createTestSector } from "../support/testSector";
import { waitForState } from "../support/waitForState";
import { waitUntil } from "../support/waitUntil";

jest.setTimeout(180_000);

const STATUS_TASK = "beneficiaries.tasks.apply_automatic_status_changes";
const PERSONAL_FIELDS = { name: "Kavita Yadav", phone: "9876500001", idType: "rch", idNumber: "RCH120034" };

let redis;
let server;
let sector;
let device;
let socketEvents;

beforeAll(async () => {
  redis = await startRedisServer();
  server = await startDjangoServer({ isSeeded: false, environment: { REDIS_URL: redis.url } });
});
beforeEach(async () => {
  await redis.start();
  sector = await createTestSector(server);
  device = await createSignedInDevice(server, sector.accounts.worker, { webSockets: { open: openObservedSocket } });
});
afterEach(() => device.close());
afterAll(async () => {
  await server?.stop();
  await redis?.stop();
});

function openObservedSocket(url) {
  const events = [];
  socketEvents = events;
  return new WebSocket(url)
    .on("message", (data) => events.push(JSON.parse(data).type))
    .on("error", () => events.push("error"));
}

/** Runs `action` while the device is subscribed and has no sync running. */
function runWhileSubscribed(action) {
  return device.whileOnline(async () => {
    await waitUntil(() => socketEvents.includes("subscribed"));
    await device.syncEngine.waitUntilIdle();
    await action();
  });
}

function buildCentreChild(overrides) {
  const fields = { centreId: sector.centres[0].id, dob: addDays(getToday(), -730), registrationDate: getToday() };
  return buildChild({ id: randomUUID(), ...fields, ...overrides });
}

function buildChildOverSix(overrides) {
  const today = getToday();
  return buildCentreChild({ dob: addDays(today, -2300), registrationDate: addDays(today, -900), ...overrides });
}

async function pushAsCoworker(child) {
  const coworker = await signInToApi(server, sector.accounts.coworker);
  await coworker.pushRecords({ beneficiaries: [child] });
}

async function withCeleryWorker(action) {
  const worker = startCeleryWorker(server);
  await action(worker).finally(worker.stop);
  return worker;
}

describe("live updates", () => {
  test("a coworker's push reaches the device without a sync request", async () => {
    const child = buildCentreChild();

    await runWhileSubscribed(async () => {
      await pushAsCoworker(child);
      await waitUntil(() => device.getRecord("beneficiaries", child.id));
    });

    expect(socketEvents).toEqual(["subscribed", "hint"]);
  });

  test("a change by a Celery worker reaches the device", async () => {
    const child = buildChildOverSix();

    await runWhileSubscribed(async () => {
      await server.loadRecords({ beneficiaries: [child] });
      await withCeleryWorker(async (worker) => {
        await worker.queueTask(STATUS_TASK);
        await waitUntil(() => device.getRecord("beneficiaries", child.id));
      });
    });

    expect(await device.getRecord("beneficiaries", child.id)).toMatchObject({ status: "exited" });
  });

  test("a phone that an administrator signs out locks at once", async () => {
    const admin = await signInToApi(server, sector.accounts.admin);

    await runWhileSubscribed(async () => {
      await admin.http.delete(`/users/${sector.accounts.worker.id}/sessions`);
      await waitForState(device.sessionManager, { status: "signedOut" });
    });

    expect(device.sessionManager.getState().lockReason).toBe("revoked");
  });
});

describe("a Redis outage", () => {
  test("does not stop a push or a pull", async () => {
    const [pushedChild, pulledChild] = [buildCentreChild(), buildCentreChild()];
    await server.loadRecords({ beneficiaries: [pulledChild] });
    await device.saveRecord("beneficiaries", pushedChild);
    await redis.stop();

    const syncState = await device.sync();

    expect(syncState).toMatchObject({ failure: null, pendingCount: 0, refusedCount: 0 });
    expect(await device.listRecords("beneficiaries")).toHaveLength(2);
  });

  test("is followed by hints on a socket that stayed open", async () => {
    await runWhileSubscribed(async () => {
      await redis.stop();
      await redis.start();
      // Hints are lost until the server has subscribed to the new Redis process.
      await waitUntil(async () => {
        await pushAsCoworker(buildCentreChild());
        return socketEvents.includes("hint");
      });
    });

    expect(await device.listRecords("beneficiaries")).not.toEqual([]);
  });
});

describe("logs", () => {
  // PostgreSQL quotes the whole row in the message of a violated check constraint.
  beforeAll(() =>
    server.queryDatabase(
      `ALTER TABLE beneficiaries_beneficiary
       ADD CONSTRAINT test_failure CHECK (id_number IS DISTINCT FROM 'RCH120034' OR status = 'active')`,
    ),
  );

  function listLeakedValues(log, secrets = []) {
    const { name, phone, email, password } = sector.accounts.coworker;
    const childValues = [PERSONAL_FIELDS.name, PERSONAL_FIELDS.phone, PERSONAL_FIELDS.idNumber];
    return [...childValues, name, phone, email, password, ...secrets].filter((value) => log.includes(value));
  }

  test("of the server hold no personal data or token after a refused sign-in and a database error", async () => {
    const { phone } = sector.accounts.coworker;
    await createHttpClient(server).post("/auth/login", { identifier: phone, password: "wrong-password-7" });
    const coworker = await signInToApi(server, sector.accounts.coworker);
    const child = buildChildOverSix(PERSONAL_FIELDS);

    await expect(coworker.pushRecords({ beneficiaries: [child] })).rejects.toThrow("status 500");

    await waitUntil(() => server.getLog().includes("CheckViolation beneficiaries_beneficiary test_failure"));
    const secrets = ["wrong-password-7", coworker.accessToken, coworker.refreshToken];
    expect(listLeakedValues(server.getLog(), secrets)).toEqual([]);
  });

  test("of a Celery worker hold no personal data after a database error", async () => {
    await server.loadRecords({ beneficiaries: [buildChildOverSix(PERSONAL_FIELDS)] });

    const { getLog } = await withCeleryWorker(async (worker) => {
      await worker.queueTask(STATUS_TASK);
      await waitUntil(() => worker.getLog().includes("CheckViolation"));
    });

    expect(listLeakedValues(getLog())).toEqual([]);
  });
});
