import mapValues from "lodash/mapValues";

import accounts from "../../dev/accounts.json";
import { buildCentreSummary } from "../../domain/summary/centreSummary";
import { signInToApi } from "../support/apiSession";
import { startDjangoServer } from "../support/djangoServer";

let server;

beforeAll(async () => {
  server = await startDjangoServer();
});
afterAll(() => server?.stop());

test("the server's summaries of the seed equal those that the phone computes from the records", async () => {
  const admin = await signInToApi(server, accounts.admin);
  const { centres, centreSummaries } = (await admin.pullAll()).changes;
  const { changes } = await admin.pullAll({ recordsOnly: true, centreIds: centres.map(({ id }) => id).join() });
  // The day on which the server computed each centre's summaries, which midnight may have ended since.
  const checkpoints = await server.queryDatabase("SELECT centre_id, as_of_date::text FROM reports_summarycheckpoint");
  const asOfDates = Object.fromEntries(checkpoints.map((row) => [row.centre_id, row.as_of_date]));

  const phoneSummaries = centreSummaries.map(({ id, updatedAt, deleted, centreId, month }) => {
    const records = mapValues(changes, (list) => list.filter((record) => record.centreId === centreId));
    return { id, updatedAt, deleted, centreId, month, ...buildCentreSummary(records, month, asOfDates[centreId]) };
  });

  expect(centreSummaries).toHaveLength(8 * 13);
  expect(centreSummaries).toEqual(phoneSummaries);
});
