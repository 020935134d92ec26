/** @typedef {import("./schema").components["schemas"]["Session"]} Session */

/** Resolves whether or not `identifier` belongs to an account. */
export async function requestResetMail(httpClient, identifier) {
  await httpClient.post("/auth/forgot-password", { identifier });
}

/** @returns {Promise<Session>} */
export async function requestCodeRedemption(httpClient, { identifier, code, password }) {
  const { data } = await httpClient.post("/auth/redeem-code", { identifier, code, password });
  return data;
}

/** @returns {Promise<Session>} */
export async function requestPasswordChange(apiClient, { currentPassword, password }) {
  const { data } = await apiClient.post("/auth/change-password", { currentPassword, password });
  return data;
}
