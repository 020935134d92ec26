/** @typedef {import("./schema").components["schemas"]["Session"]} Session */

const LOGOUT_TIMEOUT_MS = 5000;

/** @returns {Promise<Session>} */
export async function requestLogin(httpClient, { identifier, password }) {
  const { data } = await httpClient.post("/auth/login", { identifier, password });
  return data;
}

/** @returns {Promise<Session>} */
export async function requestRefresh(httpClient, refreshToken) {
  const { data } = await httpClient.post("/auth/refresh", { refreshToken });
  return data;
}

export async function requestLogout(apiClient) {
  await apiClient.post("/auth/logout", undefined, { timeout: LOGOUT_TIMEOUT_MS });
}
