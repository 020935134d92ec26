import { randomUUID } from "node:crypto";
import axios from "axios";

/** Returns an axios client for `server` that resolves for every status code. */
export function createHttpClient(server, accessToken) {
  return axios.create({
    baseURL: server.url,
    proxy: false,
    validateStatus: null,
    headers: { ...server.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
  });
}

function getBody({ status, data, config }) {
  if (status !== 200)
    throw new Error(`${config.url} returned status ${status}: ${JSON.stringify(data).slice(0, 2000)}`);
  return data;
}

/** Signs `account` in through the HTTP API, as a device of its own that has no local database. */
export async function signInToApi(server, account) {
  const credentials = { identifier: account.phone, password: account.password };
  const { accessToken, refreshToken, profile } = getBody(
    await createHttpClient(server).post("/auth/login", credentials),
  );
  const http = createHttpClient(server, accessToken);
  const deviceId = randomUUID();

  /** Pushes `changes` as they are and returns `{ accepted, conflicts, errors }`. */
  async function pushChanges(changes, requestFields) {
    return getBody(await http.post("/sync/push", { deviceId, changes, ...requestFields }));
  }

  /** Pushes `{ <collection>: [record] }` as edits made now, and throws if the server refuses one. */
  async function pushRecords(recordSet) {
    const updatedAt = new Date().toISOString();
    const changes = Object.entries(recordSet).flatMap(([collection, records]) =>
      records.map((record) => ({
        collection,
        id: record.id,
        payload: { ...record, updatedAt },
        updatedAt,
        baseUpdatedAt: record.updatedAt,
      })),
    );
    const result = await pushChanges(changes);
    if (result.errors.length > 0) throw new Error(`The server refused changes: ${JSON.stringify(result.errors)}`);
    return result;
  }

  async function pullPage(params) {
    return getBody(await http.get("/sync/pull", { params }));
  }

  /** Pulls every page and returns the last one, with the `changes` of all pages. */
  async function pullAll(params) {
    const changes = {};
    let page;
    do {
      page = await pullPage({ ...params, cursor: page?.nextCursor });
      for (const [collection, records] of Object.entries(page.changes)) (changes[collection] ??= []).push(...records);
    } while (page.nextCursor);
    return { ...page, changes };
  }

  /** Returns the server's version of one record, or undefined if the pull does not include it. */
  async function pullRecord(collection, id, params) {
    return (await pullAll(params)).changes[collection]?.find((record) => record.id === id);
  }

  return {
    accessToken,
    refreshToken,
    profile,
    deviceId,
    http,
    pushChanges,
    pushRecords,
    pullPage,
    pullAll,
    pullRecord,
  };
}
