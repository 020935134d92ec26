/** @typedef {import("./schema").components["schemas"]} Schemas */

const getBody = ({ data }) => data;

/**
 * @param {Schemas["UserDetails"]} details
 * @returns {Promise<Schemas["IssuedCode"]>}
 */
export const requestInvitation = (apiClient, details) => apiClient.post("/users", details).then(getBody);

/**
 * @param {Schemas["UserDetails"]} details
 * @returns {Promise<Schemas["User"]>}
 */
export const requestUserUpdate = (apiClient, userId, details) =>
  apiClient.put(`/users/${userId}`, details).then(getBody);

/** @returns {Promise<Schemas["User"]>} */
export const requestDeactivation = (apiClient, userId) => apiClient.post(`/users/${userId}/deactivation`).then(getBody);

/** @returns {Promise<Schemas["User"]>} */
export const requestReactivation = (apiClient, userId) =>
  apiClient.delete(`/users/${userId}/deactivation`).then(getBody);

/** @returns {Promise<Schemas["IssuedCode"]>} */
export const requestNewInvitation = (apiClient, userId) => apiClient.post(`/users/${userId}/invitation`).then(getBody);

/** @returns {Promise<Schemas["User"]>} */
export const requestInvitationRevocation = (apiClient, userId) =>
  apiClient.delete(`/users/${userId}/invitation`).then(getBody);

/** @returns {Promise<Schemas["IssuedCode"]>} */
export const requestResetCode = (apiClient, userId) => apiClient.post(`/users/${userId}/reset-code`).then(getBody);

export async function requestRemoteSignOut(apiClient, userId) {
  await apiClient.delete(`/users/${userId}/sessions`);
}
