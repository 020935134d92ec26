import { createApiClient } from "../../api/createApiClient";
import { updateSyncState } from "../../database/syncStateRepository";
import { createSyncEngine } from "../../sync/syncEngine";
import { createFakeAdapter } from "./fakeAdapter";
import { createFakeServices } from "./fakeServices";
import { createAcceptingHandlers, PROFILE } from "./syncReplies";
import { openTestDatabase } from "./testDatabase";

/** A sync engine that has not been started, on an empty database and a fake adapter that accepts everything. */
export async function createSyncFixture({ profile = PROFILE, ...engineOptions } = {}) {
  const services = createFakeServices();
  const adapter = createFakeAdapter(createAcceptingHandlers());
  const apiClient = createApiClient({ adapter, getTokens: () => ({ accessToken: "access-1" }) });
  const database = await openTestDatabase();
  await updateSyncState(database, { profile });
  const steps = { derivations: [], backgroundTasks: [], ...engineOptions };
  return { services, adapter, database, syncEngine: createSyncEngine({ database, apiClient, services, ...steps }) };
}
