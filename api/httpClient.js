import axios from "axios";

import { checkResponse, convertError } from "./responseErrors";

// axios has no timeout on Android unless one is set.
const DEFAULT_TIMEOUT_MS = 20_000;

/** `adapter` is optional; it replaces the platform's transport. */
export function createAxiosInstance({ baseURL, adapter }) {
  return axios.create({ baseURL, adapter, timeout: DEFAULT_TIMEOUT_MS });
}

/** Returns an axios instance for the routes that need no token. Its failures are RequestErrors. */
export function createHttpClient({ baseURL, adapter }) {
  const client = createAxiosInstance({ baseURL, adapter });
  client.interceptors.response.use(checkResponse, convertError);
  return client;
}
