import { runSimulation } from "../simulation/runSimulation";
import { startDjangoServer } from "../support/djangoServer";

let server;

beforeAll(async () => {
  server = await startDjangoServer({ isSeeded: false });
}, 180_000);
afterAll(() => server?.stop());

test.each([1, 2, 3, 4])("loses no saved version and converges with seed %i", async (seed) => {
  const { violations } = await runSimulation(server, seed);

  expect(violations).toEqual([]);
});
