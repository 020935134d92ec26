import { RequestError } from "./RequestError";

/** @typedef {import("./schema").components["schemas"]} Schemas */

// The timeout covers the whole transfer, and a full page or batch takes about a minute on a 2G connection.
const SYNC_TIMEOUT_MS = 120_000;

const createContractError = (request) => new RequestError(`${request} returned a malformed body`, { code: "server" });

/**
 * @param {Schemas["PushRequest"]} body
 * @returns {Promise<Schemas["PushResponse"]>}
 */
export async function requestPush(apiClient, body, signal) {
  const { data } = await apiClient.post("/sync/push", body, { signal, timeout: SYNC_TIMEOUT_MS });
  if (!Array.isArray(data?.accepted) || !Array.isArray(data.errors)) throw createContractError("POST /sync/push");
  return data;
}

/**
 * An empty `centreIds` requests no centre's records.
 * @returns {Promise<Schemas["PullResponse"]>}
 */
export async function requestPullPage(apiClient, { since, centreIds, recordsOnly, cursor }, signal) {
  const params = { since, centreIds: centreIds.join(","), recordsOnly: recordsOnly || null, cursor };
  const { data } = await apiClient.get("/sync/pull", { params, signal, timeout: SYNC_TIMEOUT_MS });
  if (!data?.changes || !data.profile || !data.pulledAt) throw createContractError("GET /sync/pull");
  return data;
}

/** @param {Schemas["ZScoreUpdate"][]} updates */
export async function requestZScoreUpdates(apiClient, updates, signal) {
  await apiClient.post("/sync/z-scores", { updates }, { signal, timeout: SYNC_TIMEOUT_MS });
}
