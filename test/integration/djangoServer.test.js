import sortBy from "lodash/sortBy";
import accounts from "../../dev/accounts.json";
import { generateSeed } from "../../dev/generator/seed";
import { getToday } from "../../domain/calendar";
import { signInToApi } from "../support/apiSession";
import { startDjangoServer } from "../support/djangoServer";

describe("a seeded Django server", () => {
  let server;
  let seedDate;

  beforeAll(async () => {
    seedDate = getToday();
    server = await startDjangoServer();
  });
  afterAll(() => server?.stop());

  test.each(Object.keys(accounts))("signs in the account %s", async (key) => {
    const { profile } = await signInToApi(server, accounts[key]);

    expect(profile).toMatchObject({ name: accounts[key].name, role: accounts[key].role });
  });

  test.each(["centres", "beneficiaries", "entries", "homeVisits", "monitoringRecords", "dailyRegisters"])(
    "sends the worker's %s exactly as they were generated",
    async (collection) => {
      const worker = await signInToApi(server, accounts.worker);
      const generatedRecords = [...generateSeed({ today: seedDate })]
        .flatMap((recordSet) => recordSet[collection] ?? [])
        .filter(({ id, centreId = id }) => worker.profile.centreIds.includes(centreId))
        // The pull itself advances the centre's lastSyncAt.
        .map(({ lastSyncAt, ...record }) => record);

      const { changes } = await worker.pullAll();

      expect(sortBy(changes[collection], "id")).toMatchObject(sortBy(generatedRecords, "id"));
    },
  );

  test("accepts the generated records when they are pushed", async () => {
    const supervisor = await signInToApi(server, accounts.supervisor);
    const { changes } = await (await signInToApi(server, accounts.otherWorker)).pullAll();
    const collections = ["beneficiaries", "entries", "homeVisits", "monitoringRecords", "dailyRegisters"];

    for (const collection of collections) {
      const records = changes[collection].slice(0, 500);
      expect((await supervisor.pushRecords({ [collection]: records })).accepted).toHaveLength(records.length);
    }
  });

  test("does not load the seed a second time", async () => {
    const input = [...generateSeed()].map((recordSet) => `${JSON.stringify(recordSet)}\n`);

    expect(await server.runCommand(["load_records", "--if-empty"], { input })).toBe("");
  });

  test("keeps its address and sessions across a restart", async () => {
    const { http } = await signInToApi(server, accounts.newWorker);

    await server.restart();

    expect((await http.get("/sync/pull")).status).toBe(200);
  });
});
