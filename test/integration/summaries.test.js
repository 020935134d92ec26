import mapValues from "lodash/mapValues";

import accounts from "../../dev/accounts.json";
import { getToday } from "../../domain/calendar";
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

  const phoneSummaries = centreSummaries.map(({ id, updatedAt, deleted, centreId, month }) => {
    const records = mapValues(changes, (list) => list.filter((record) => record.centreId === centreId));
    return { id, updatedAt, deleted, centreId, month, ...buildCentreSummary(records, month, getToday()) };
  });

  expect(centreSummaries).toHaveLength(8 * 13);
  expect(centreSummaries).toEqual(phoneSummaries);
});
