import { createApiClient } from "../../api/createApiClient";
import { createCentreImport } from "../../sync/centreImport";
import { buildCentre } from "../support/factories";
import { createFakeAdapter } from "../support/fakeAdapter";
import { acceptChanges, refuseChanges } from "../support/syncReplies";

function createImport(items, handlers) {
  const adapter = createFakeAdapter({ "/sync/push": acceptChanges, ...handlers });
  const apiClient = createApiClient({ adapter, getTokens: () => ({ accessToken: "access-1" }) });
  const workspace = { apiClient, syncEngine: { syncNow() {} } };
  return { adapter, centreImport: createCentreImport(workspace, { regions: [], workers: [], ...items }) };
}

test("resumes at the batch that lost the connection", async () => {
  const replies = [acceptChanges, () => null, acceptChanges];
  const { adapter, centreImport } = createImport(
    { centres: Array.from({ length: 300 }, () => buildCentre()) },
    { "/sync/push": (request) => replies.shift()(request) },
  );
  await expect(centreImport.run(() => {})).rejects.toMatchObject({ code: "offline" });

  await centreImport.run(() => {});

  expect(adapter.listRequests("/sync/push").map(({ body }) => body.changes.length)).toEqual([250, 50, 50]);
});

test("does not invite the worker of a centre that the server refused", async () => {
  const centre = buildCentre();
  const { adapter, centreImport } = createImport(
    { centres: [centre], workers: [{ phone: "9000000009", centreIds: [centre.id] }] },
    { "/sync/push": (request) => refuseChanges(request), "/imports/workers": () => ({ data: [] }) },
  );

  await centreImport.run(() => {});

  expect(adapter.listRequests("/imports/workers")[0].body).toEqual({ workers: [] });
});
